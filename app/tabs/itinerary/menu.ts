import type { MenuAction } from '../../components/overlays/MenuSheet';

export const itineraryMenu = (_tripId: string): MenuAction[] => [];
