import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Concealable } from '../components/Concealable';

/** In a browser, the stack would take a covered screen's size away. Told that all are see-through, it leaves that to us. */
export const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

export function CoveredScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return Platform.OS === 'web' ? <Concealable isConcealed={!isFocused}>{children}</Concealable> : children;
}
