import type { ReactElement } from 'react';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import type { TabProps, TripTab } from '../../navigation/routes';
import { ChatTab } from '../../tabs/chat/ChatTab';
import { chatMenu } from '../../tabs/chat/menu';
import { ChecklistTab } from '../../tabs/checklist/ChecklistTab';
import { checklistMenu } from '../../tabs/checklist/menu';
import { ExpensesTab } from '../../tabs/expenses/ExpensesTab';
import { expensesMenu } from '../../tabs/expenses/menu';
import { ItineraryTab } from '../../tabs/itinerary/ItineraryTab';
import { itineraryMenu } from '../../tabs/itinerary/menu';

interface Tab {
  label: string;
  draw: (props: TabProps) => ReactElement;
  /** What the tab adds to the trip's menu while it is active. */
  menu: (tripId: string) => MenuAction[];
}

/** Each tab is named inside a function, so that its code loads on its first visit. */
export const tabs: Record<TripTab, Tab> = {
  chat: { label: 'Chat', draw: (props) => <ChatTab {...props} />, menu: (id) => chatMenu(id) },
  itinerary: {
    label: 'Itinerary',
    draw: (props) => <ItineraryTab {...props} />,
    menu: (id) => itineraryMenu(id),
  },
  expenses: {
    label: 'Expenses',
    draw: (props) => <ExpensesTab {...props} />,
    menu: (id) => expensesMenu(id),
  },
  checklist: {
    label: 'Checklist',
    draw: (props) => <ChecklistTab {...props} />,
    menu: (id) => checklistMenu(id),
  },
};
