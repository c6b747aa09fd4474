import type { ScreenProps } from '../../../navigation/routes';

export function PaymentEditor(_props: ScreenProps<'PaymentEditor'>) {
  return null;
}
