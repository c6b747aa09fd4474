import type { MenuAction } from '../../components/overlays/MenuSheet';

export const checklistMenu = (_tripId: string): MenuAction[] => [];
