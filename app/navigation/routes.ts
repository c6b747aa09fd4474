import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FieldsOf, SharedCollection, TripDetails } from '@wayhuddle/domain';

export const tripTabs = ['chat', 'itinerary', 'expenses', 'checklist'] as const;
export type TripTab = (typeof tripTabs)[number];

/** What Trip home hands each tab. A tab stays mounted, but hidden, while another is active. */
export interface TabProps {
  tripId: string;
  isActive: boolean;
}

export interface EditorParams<C extends SharedCollection> {
  tripId: string;
  /** Absent for a new record. */
  recordId?: string;
  /** Values to start from, over the record's own or the editor's defaults. */
  draft?: Partial<FieldsOf<C>>;
}

export type Routes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Trips: undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  JoinTrip: undefined;
  TripEditor: { tripId?: string; draft?: TripDetails };
  TripHome: { tripId: string };
  Members: { tripId: string };
  PollEditor: { tripId: string };
  StopEditor: EditorParams<'stops'>;
  ExpenseEditor: EditorParams<'expenses'>;
  DeletedExpenses: { tripId: string };
  Balances: { tripId: string };
  PersonBalance: { tripId: string; personId: string };
  PaymentEditor: EditorParams<'payments'>;
  ChecklistItemEditor: EditorParams<'checklist'>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const editorRoutes = {
  stops: 'StopEditor',
  expenses: 'ExpenseEditor',
  payments: 'PaymentEditor',
  checklist: 'ChecklistItemEditor',
} as const;
