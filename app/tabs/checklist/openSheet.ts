export type OpenSheet =
  | { type: 'item' | 'assignee'; itemId: string }
  | { type: 'section' | 'rename'; sectionName: string }
  | { type: 'newSection' };

export interface SheetsProps {
  tripId: string;
  sheet: OpenSheet | null;
  setSheet: (sheet: OpenSheet | null) => void;
}
