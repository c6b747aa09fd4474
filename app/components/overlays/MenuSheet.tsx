import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props extends SheetProps {
  /** Entries that are false or absent are left out, so that `isOwner && {…}` reads well. */
  actions: readonly (MenuAction | false | null | undefined)[];
  /** Shown above the actions. */
  children?: ReactNode;
}

export function MenuSheet({ actions, children, ...sheet }: Props) {
  function pick(action: MenuAction) {
    sheet.onClose();
    // A frame later the sheet has let go of the focus, so the action may move it.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <Sheet {...sheet} layout="rows">
      {children}
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              detail={action.detail}
              icon={action.icon}
              destructive={action.destructive}
              disabled={action.disabled}
              onPress={() => pick(action)}
            />
          ),
      )}
    </Sheet>
  );
}
