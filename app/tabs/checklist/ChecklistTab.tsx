import type { TabProps } from '../../navigation/routes';

export function ChecklistTab(_props: TabProps) {
  return null;
}
