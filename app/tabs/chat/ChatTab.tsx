import type { TabProps } from '../../navigation/routes';

export function ChatTab(_props: TabProps) {
  return null;
}
