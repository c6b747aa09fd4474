import type { StarterKind } from '@wayhuddle/domain';
import Backpack from 'lucide-react-native/icons/backpack';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import { choose } from '../../components/overlays/dialogs';
import { showToast } from '../../components/overlays/toasts';
import { addStarterList } from '../../data/checklist';
import { countOf } from '../../locale/words';

export const starters = [
  { value: 'overseas', label: 'Overseas', detail: 'Passports, money, adapters', icon: Plane },
  { value: 'domestic', label: 'Domestic', detail: 'Tickets, chargers, snacks', icon: TrainFront },
  { value: 'backpacking', label: 'Backpacking', detail: 'Maps, boots, stove', icon: Backpack },
] as const;

export async function askForStarterList(tripId: string): Promise<void> {
  const kind = await choose<StarterKind>({
    title: 'Add a starter list',
    message: 'What is already on your checklist is left out.',
    choices: starters.map(({ value, label }) => ({ value, label, variant: 'secondary' })),
  });
  if (!kind) return;
  const count = await addStarterList(tripId, kind);
  showToast({ message: count > 0 ? `Added ${countOf(count, 'item')}` : 'You already have all of that list' });
}
