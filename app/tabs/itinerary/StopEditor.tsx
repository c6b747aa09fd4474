import type { ScreenProps } from '../../navigation/routes';

export function StopEditor(_props: ScreenProps<'StopEditor'>) {
  return null;
}
