import type { ScreenProps } from '../../../navigation/routes';

export function BalancesScreen(_props: ScreenProps<'Balances'>) {
  return null;
}
