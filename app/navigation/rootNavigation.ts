import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** For navigating from outside a screen, such as from a toast. */
export const rootNavigation = createNavigationContainerRef<Routes>();
