import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import { attempt } from '../../data/attempt';
import { rootNavigation } from '../../navigation/rootNavigation';
import { askForStarterList } from './starters';

export const checklistMenu = (tripId: string): MenuAction[] => [
  {
    label: 'New item',
    icon: Plus,
    onPress: () => rootNavigation.navigate('ChecklistItemEditor', { tripId }),
  },
  { label: 'Add a starter list', icon: ClipboardList, onPress: () => attempt(askForStarterList(tripId)) },
];
