import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, type Guest, maxLength } from '@wayhuddle/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { Sheet } from '../../components/overlays/Sheet';
import { usePeople } from '../../data/people';
import { useRecordEditor } from '../../data/useRecordEditor';
import { useAction } from '../../parts/useAction';

interface Props {
  tripId: string;
  /** Absent for a new guest. */
  guest: Guest | undefined;
  visible: boolean;
  onClose: () => void;
}

export function GuestNameSheet({ tripId, guest, ...sheet }: Props) {
  const record = useRecordEditor('guests', { tripId, recordId: guest?.id });
  const others = usePeople(tripId).travellers.filter(({ id }) => id !== guest?.id);
  const name = displayNameSchema.refine(
    (typed) => others.every((other) => other.name.toLowerCase() !== typed.toLowerCase()),
    'Someone on this trip has that name. Add an initial to tell them apart',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ name })),
    defaultValues: { name: guest?.name ?? '' },
  });
  const save = useAction(
    form.handleSubmit(async (fields) => {
      await record.save({ ...fields, claimedBy: record.opened?.claimedBy ?? null });
      sheet.onClose();
    }),
  );

  return (
    <Sheet
      {...sheet}
      title={guest ? 'Rename guest' : 'New guest'}
      footer={<Button label="Save" busy={save.busy} onPress={() => save.run()} />}
    >
      <ControlledInput
        control={form.control}
        name="name"
        label="Name"
        error={save.error}
        limit={maxLength.displayName}
        autoFocus
        autoCapitalize="words"
        onChangeText={save.clearError}
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}
