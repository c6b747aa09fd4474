import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { People } from '../../data/people';
import { ChangedMeanwhile } from '../../parts/ChangedMeanwhile';
import { useAction } from '../../parts/useAction';
import { deleteEntry, type Entry } from './entries';
import { asObject, momentLabel } from './wording';

interface Props {
  noun: 'expense' | 'payment';
  tripId: string;
  editing: {
    record: Record<'opened' | 'current', Entry | undefined>;
    people: People;
    guard: ReactNode;
    submit: () => Promise<unknown>;
    leave: () => void;
  };
  children: ReactNode;
}

function lastChange({ createdAt, updatedAt, updatedBy }: Entry, people: People): string {
  const what = updatedAt === createdAt ? 'Added' : 'Last changed';
  return `${what} by ${asObject(people.get(updatedBy))} on ${momentLabel(updatedAt)}`;
}

/** What the editors of an expense and a payment have around their fields. */
export function EntryEditorScreen({
  noun,
  tripId,
  editing: { record, people, guard, submit, leave },
  children,
}: Props) {
  const navigation = useNavigation();
  const { current } = record;
  const { run, busy, error } = useAction((action: () => Promise<unknown>) => action());

  async function remove() {
    if (current) await deleteEntry(tripId, current, people);
    leave();
  }

  return (
    <EditorScreen
      title={`${current ? 'Edit' : 'New'} ${noun}`}
      onClose={navigation.goBack}
      actions={
        current && (
          <IconButton icon={Trash} tone="danger" label={`Delete ${noun}`} onPress={() => run(remove)} />
        )
      }
      notice={<ChangedMeanwhile tripId={tripId} editor={record} />}
      onSave={() => run(submit)}
      busy={busy}
      error={error}
    >
      {children}
      {current && (
        <Text variant="small" tone="muted">
          {lastChange(current, people)}
        </Text>
      )}
      {guard}
    </EditorScreen>
  );
}
