import type { ExpenseCategory } from '@wayhuddle/domain';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import { categoryColors } from '../../theme/palette';

export const categories: Record<ExpenseCategory, { label: string; icon: LucideIcon; color: string }> = {
  lodging: { label: 'Lodging', icon: BedDouble, color: categoryColors.lodging },
  transport: { label: 'Transport', icon: TrainFront, color: categoryColors.transport },
  food: { label: 'Food', icon: Utensils, color: categoryColors.food },
  activity: { label: 'Activity', icon: Ticket, color: categoryColors.activity },
  shopping: { label: 'Shopping', icon: ShoppingBag, color: categoryColors.shopping },
  other: { label: 'Other', icon: Receipt, color: categoryColors.other },
};
