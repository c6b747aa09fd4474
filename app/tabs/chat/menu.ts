import ChartBar from 'lucide-react-native/icons/chart-bar-big';
import Search from 'lucide-react-native/icons/search';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import { rootNavigation } from '../../navigation/rootNavigation';
import { askChatTo } from './chatRequests';

export const chatMenu = (tripId: string): MenuAction[] => [
  { label: 'Search chat', icon: Search, onPress: () => askChatTo('search', tripId) },
  { label: 'New poll', icon: ChartBar, onPress: () => rootNavigation.navigate('PollEditor', { tripId }) },
];
