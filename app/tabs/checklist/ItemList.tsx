import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { lightHaptic } from '../../components/haptics';
import { useBottomInset } from '../../components/hooks/useBottomInset';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { attempt } from '../../data/attempt';
import { toggleItem } from '../../data/checklist';
import { usePeople } from '../../data/people';
import { useUserId } from '../../data/stores';
import { space } from '../../theme/metrics';
import { AddItemButton, AddItemInput } from './AddItemRow';
import { DragLayer } from './DragLayer';
import { type ItemActions, ItemLine, ListedItem } from './ItemLine';
import type { ListRef } from './listGeometry';
import type { OpenSheet } from './openSheet';
import { ProgressHeader } from './ProgressHeader';
import { LIST_MARGIN, TOAST_ROOM } from './rowMetrics';
import type { ItemRow, Row } from './rows';
import { SectionTitle } from './SectionTitle';
import { StarterLists } from './StarterLists';
import type { Checklist } from './useChecklist';
import { useInputInSight } from './useInputInSight';
import { useItemDrag } from './useItemDrag';

interface Props extends Omit<Checklist, 'view' | 'sections'> {
  tripId: string;
  openSheet: (sheet: OpenSheet) => void;
}

const keyOf = ({ key }: Row) => key;
const typeOf = ({ type }: Row) => type;

export const ItemList = memo(function ItemList({ tripId, rows, adding, openSheet, ...header }: Props) {
  const navigation = useNavigation();
  const userId = useUserId();
  const people = usePeople(tripId);
  const paddingBottom = useBottomInset() + TOAST_ROOM;
  const [list, setList] = useState<ListRef | null>(null);
  const { gesture, lifted, isDragging, locateHandles, ...dragPlaces } = useItemDrag(tripId, list);
  const { onResize } = useInputInSight(list, rows, adding);

  const actions = useMemo<ItemActions>(
    () => ({
      toggle(item) {
        lightHaptic();
        attempt(toggleItem(tripId, item));
      },
      edit: ({ id }) => navigation.navigate('ChecklistItemEditor', { tripId, recordId: id }),
      openMenu({ id }) {
        if (!isDragging()) openSheet({ type: 'item', itemId: id });
      },
    }),
    [tripId, navigation, isDragging, openSheet],
  );

  const lineOf = ({ item, isDone }: ItemRow) => ({ item, isDone, userId, people, actions });

  function drawRow({ item: row }: { item: Row }) {
    const { section } = row;
    switch (row.type) {
      case 'heading':
        return (
          <SectionTitle
            name={section.name}
            done={row.done}
            total={section.items.length}
            openSheet={openSheet}
          />
        );
      case 'item':
        return (
          <ListedItem
            {...lineOf(row)}
            isFirst={row.item === section.items[0]}
            isLifted={row.key === lifted?.key}
          />
        );
      case 'add':
        return <AddItemButton section={section} adding={adding} />;
      case 'input':
        return (
          <AddItemInput
            key={row.key}
            tripId={tripId}
            section={section}
            adding={adding}
            assigneeId={header.isMineOnly ? userId : null}
            onResize={onResize}
          />
        );
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onResize} style={styles.window}>
        <List
          ref={setList}
          data={rows}
          renderItem={drawRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          onScroll={locateHandles}
          onCommitLayoutEffect={locateHandles}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: LIST_MARGIN, paddingBottom }}
          ListHeaderComponent={<ProgressHeader {...header} />}
          ListEmptyComponent={
            <Text tone="muted" align="center" style={styles.noneMine}>
              Items for you or for everyone show here. Under All, tap an item to assign it.
            </Text>
          }
          ListFooterComponent={
            <>
              <Button
                variant="secondary"
                label="New section"
                icon={ListPlus}
                onPress={() => openSheet({ type: 'newSection' })}
                style={styles.newSection}
              />
              {header.progress.total === 0 && !header.isMineOnly && (
                <StarterLists tripId={tripId} adding={adding} />
              )}
            </>
          }
        />
        {lifted && (
          <DragLayer {...dragPlaces}>
            <ItemLine {...lineOf(lifted)} />
          </DragLayer>
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1 },
  noneMine: { padding: space.xl },
  newSection: { marginTop: space.lg },
});
