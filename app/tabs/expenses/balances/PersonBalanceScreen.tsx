import type { ScreenProps } from '../../../navigation/routes';

export function PersonBalanceScreen(_props: ScreenProps<'PersonBalance'>) {
  return null;
}
