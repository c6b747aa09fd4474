import { CommonActions } from '@react-navigation/native';
import { draftFromMessage, type Message, type PlanCollection, planCollections } from '@wayhuddle/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt';
import { choose } from '../../components/overlays/dialogs';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import type { PlanRecord } from '../../data/planLinks';
import { clockLabel, dayLabel } from '../../locale/dates';
import { rootNavigation } from '../../navigation/rootNavigation';
import { editorRoutes } from '../../navigation/routes';

const kinds = {
  stops: { icon: Calendar, label: 'Add to itinerary' },
  expenses: { icon: Receipt, label: 'Add as expense' },
  checklist: { icon: ListChecks, label: 'Add to checklist' },
};

const openEditor = (collection: PlanCollection, params: object) =>
  rootNavigation.dispatch(CommonActions.navigate(editorRoutes[collection], params));

const breakTie = (options: string[]) =>
  choose({
    title: 'It is a tie',
    message: 'Which option do you want to add?',
    choices: options.map((option) => ({ value: option, label: option, variant: 'secondary' })),
  });

/** Opens an editor with a message's text, or with the leading option of its poll. */
export function planActions(tripId: string, message: Message, leaders: string[]): MenuAction[] {
  async function add(collection: PlanCollection) {
    const option = leaders.length > 1 ? await breakTie(leaders) : leaders[0];
    if (option !== null)
      openEditor(collection, { tripId, draft: draftFromMessage(collection, message, option) });
  }
  return planCollections.map((collection) => ({ ...kinds[collection], onPress: () => void add(collection) }));
}

function describe(plan: PlanRecord): [PlanCollection, label: string] {
  if ('startTime' in plan)
    return ['stops', `Planned · ${dayLabel(plan.date)}, ${clockLabel(plan.startTime)}`];
  if ('amount' in plan) return ['expenses', 'In expenses'];
  return ['checklist', 'On the checklist'];
}

/** The chip that leads from a message to a record made from it. */
export function linkTo(tripId: string, plan: PlanRecord) {
  const [collection, label] = describe(plan);
  return {
    label,
    icon: kinds[collection].icon,
    onPress: () => openEditor(collection, { tripId, recordId: plan.id }),
  };
}
