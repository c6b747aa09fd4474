import type { ScreenProps } from '../../navigation/routes';

export function DeletedExpensesScreen(_props: ScreenProps<'DeletedExpenses'>) {
  return null;
}
