import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import { rootNavigation } from '../../navigation/rootNavigation';

export const expensesMenu = (tripId: string): MenuAction[] => [
  {
    label: 'Recently deleted',
    icon: ArchiveRestore,
    onPress: () => rootNavigation.navigate('DeletedExpenses', { tripId }),
  },
];
