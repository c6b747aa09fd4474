import type { MenuAction } from '../../components/overlays/MenuSheet';

export const expensesMenu = (_tripId: string): MenuAction[] => [];
