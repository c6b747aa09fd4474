import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, readInviteCode } from '@wayhuddle/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EditorScreen } from '../../components/EditorScreen';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { Text } from '../../components/Text';
import { joinTrip } from '../../data/trips';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../../parts/useAction';

const formSchema = z.object({
  code: z
    .string()
    .transform(readInviteCode)
    .pipe(z.string(`A code has ${INVITE_CODE_LENGTH} letters and digits, and never 0, O, 1, I or L`)),
});

export function JoinTripScreen({ navigation }: ScreenProps<'JoinTrip'>) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const join = useAction(
    handleSubmit(async ({ code }) => {
      const tripId = await joinTrip(code);
      if (navigation.isFocused()) navigation.replace('TripHome', { tripId });
    }),
  );

  return (
    <EditorScreen
      title="Join with code"
      onClose={navigation.goBack}
      saveLabel="Join"
      onSave={join.run}
      busy={join.busy}
    >
      <Text tone="muted">The trip’s owner finds the code under Members.</Text>
      <ControlledInput
        control={control}
        name="code"
        label="Invite code"
        hint="Type the code, or paste the whole invitation."
        error={join.error}
        placeholder="XXXX-XXXX"
        large
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={join.clearError}
        onSubmitEditing={() => join.run()}
      />
    </EditorScreen>
  );
}
