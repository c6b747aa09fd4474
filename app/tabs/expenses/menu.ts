import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Scale from 'lucide-react-native/icons/scale';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import { attempt } from '../../data/attempt';
import { rootNavigation } from '../../navigation/rootNavigation';
import { exportLedger } from './export/exportLedger';

export const expensesMenu = (tripId: string): MenuAction[] => [
  { label: 'Balances', icon: Scale, onPress: () => rootNavigation.navigate('Balances', { tripId }) },
  {
    label: 'Recently deleted',
    icon: ArchiveRestore,
    onPress: () => rootNavigation.navigate('DeletedExpenses', { tripId }),
  },
  { label: 'Export as CSV', icon: FileSpreadsheet, onPress: () => attempt(exportLedger(tripId)) },
];
