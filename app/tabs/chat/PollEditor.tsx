import type { ScreenProps } from '../../navigation/routes';

export function PollEditor(_props: ScreenProps<'PollEditor'>) {
  return null;
}
