import type { TabProps } from '../../navigation/routes';

export function ItineraryTab(_props: TabProps) {
  return null;
}
