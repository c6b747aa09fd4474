import type { TabProps } from '../../navigation/routes';

export function ExpensesTab(_props: TabProps) {
  return null;
}
