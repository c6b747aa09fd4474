import type { MenuAction } from '../../components/overlays/MenuSheet';

export const chatMenu = (_tripId: string): MenuAction[] => [];
