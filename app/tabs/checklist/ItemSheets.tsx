import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { attempt } from '../../data/attempt';
import { changeItem, moveItem } from '../../data/checklist';
import { deleteWithUndo } from '../../data/deletion';
import { usePeople } from '../../data/people';
import { assigneeOptions, assignmentOf, choiceOf } from './assignees';
import type { SheetsProps } from './openSheet';
import { type Row, type Slot, slotsAround } from './rows';

/** An item's menu, and the list of people that it leads to. */
export function ItemSheets({ tripId, sheet, setSheet, rows }: SheetsProps & { rows: Row[] }) {
  const navigation = useNavigation();
  const people = usePeople(tripId);
  const itemId = sheet && 'itemId' in sheet ? sheet.itemId : '';
  const { up, own, down } = slotsAround(itemId ? rows : [], itemId);
  const item = own?.item;
  const text = item?.text ?? '';
  const close = () => setSheet(null);

  const movingTo = (slot: Slot | undefined) => ({
    disabled: !slot,
    detail: slot && slot.section !== own?.section ? `Into ${slot.section.name}` : undefined,
    onPress: () => slot && attempt(moveItem(tripId, itemId, slot.section, slot.item?.id)),
  });

  return (
    <>
      <MenuSheet
        visible={sheet?.type === 'item'}
        onClose={close}
        title={text}
        actions={[
          {
            label: 'Edit',
            icon: Pencil,
            onPress: () => navigation.navigate('ChecklistItemEditor', { tripId, recordId: itemId }),
          },
          { label: 'Assign', icon: User, onPress: () => setSheet({ type: 'assignee', itemId }) },
          { label: 'Move up', icon: ArrowUp, ...movingTo(up) },
          { label: 'Move down', icon: ArrowDown, ...movingTo(down) },
          {
            label: 'Delete',
            icon: Trash,
            destructive: true,
            onPress: () => attempt(deleteWithUndo('checklist', tripId, itemId, text)),
          },
        ]}
      />
      <PickerSheet
        visible={sheet?.type === 'assignee'}
        onClose={close}
        title="Assigned to"
        subtitle={text}
        options={item ? assigneeOptions(people, item.assigneeId) : []}
        value={item && choiceOf(item)}
        onChange={(choice) => item && attempt(changeItem(tripId, item, assignmentOf(choice)))}
      />
    </>
  );
}
