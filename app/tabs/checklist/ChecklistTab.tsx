import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { TabProps } from '../../navigation/routes';
import { WhenLoaded } from '../../parts/WhenLoaded';
import { EmptyChecklist } from './EmptyChecklist';
import { ItemList } from './ItemList';
import { ItemSheets } from './ItemSheets';
import { KeyboardRoom } from './KeyboardRoom';
import type { OpenSheet } from './openSheet';
import { SectionSheets } from './SectionSheets';
import { useChecklist } from './useChecklist';

export function ChecklistTab(props: TabProps) {
  const { tripId } = props;
  const { view, sections, ...list } = useChecklist(props);
  const { rows, adding } = list;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openSheet = useCallback((next: OpenSheet) => {
    Keyboard.dismiss();
    setSheet(next);
  }, []);
  // Someone else may delete an item while its menu is open.
  if (sheet && 'itemId' in sheet && !rows.some(({ key }) => key === sheet.itemId)) setSheet(null);

  return (
    <WhenLoaded view={view} what="the checklist">
      {sections.length === 0 ? (
        <EmptyChecklist tripId={tripId} adding={adding} />
      ) : (
        <ItemList {...list} tripId={tripId} openSheet={openSheet} />
      )}
      <KeyboardRoom adding={adding} />
      <ItemSheets tripId={tripId} sheet={sheet} setSheet={setSheet} rows={rows} />
      <SectionSheets tripId={tripId} sheet={sheet} setSheet={setSheet} sections={sections} adding={adding} />
    </WhenLoaded>
  );
}
