import type { ScreenProps } from '../../navigation/routes';

export function ExpenseEditor(_props: ScreenProps<'ExpenseEditor'>) {
  return null;
}
