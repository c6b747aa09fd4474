import type { ScreenProps } from '../../navigation/routes';

export function ChecklistItemEditor(_props: ScreenProps<'ChecklistItemEditor'>) {
  return null;
}
