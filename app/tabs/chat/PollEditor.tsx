import { zodResolver } from '@hookform/resolvers/zod';
import { maxCount, maxLength } from '@wayhuddle/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { useLeaveGuard } from '../../components/hooks/useLeaveGuard';
import { IconButton } from '../../components/IconButton';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { SwitchRow } from '../../components/SwitchRow';
import { sendMessage } from '../../data/messages';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../../parts/useAction';
import { space } from '../../theme/metrics';
import { askChatTo } from './chatRequests';
import { FEWEST_OPTIONS, pollFormSchema } from './pollForm';

export function PollEditor({ navigation, route }: ScreenProps<'PollEditor'>) {
  const { tripId } = route.params;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(pollFormSchema),
    defaultValues: { question: '', options: [{ text: '' }, { text: '' }], multiple: false },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const { guard, leave } = useLeaveGuard(control);
  const hasRoom = fields.length < maxCount.pollOptions;

  const send = useAction(
    handleSubmit(async (content) => {
      await sendMessage(tripId, content);
      askChatTo('showEnd', tripId);
      leave();
    }),
  );

  function moveToOption(index: number) {
    if (index < fields.length) setFocus(`options.${index}.text`);
    else if (hasRoom) append({ text: '' });
  }

  return (
    <EditorScreen
      title="New poll"
      onClose={navigation.goBack}
      saveLabel="Send poll"
      onSave={send.run}
      busy={send.busy}
      error={send.error}
    >
      <ControlledInput
        control={control}
        name="question"
        label="Question"
        placeholder="Where shall we eat tonight?"
        limit={maxLength.message}
        autoFocus
        {...goesOn}
        onSubmitEditing={() => moveToOption(0)}
      />
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.option}>
          <ControlledInput
            control={control}
            name={`options.${index}.text`}
            label={`Option ${index + 1}`}
            limit={maxLength.pollOption}
            {...goesOn}
            onSubmitEditing={() => moveToOption(index + 1)}
            style={styles.input}
          />
          {fields.length > FEWEST_OPTIONS && (
            <IconButton
              icon={X}
              iconSize={20}
              tone="muted"
              label={`Remove option ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {hasRoom && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add option"
          onPress={() => moveToOption(fields.length)}
        />
      )}
      <Card>
        <Controller
          control={control}
          name="multiple"
          render={({ field }) => (
            <SwitchRow label="Allow several choices" value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      {guard}
    </EditorScreen>
  );
}

const goesOn = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1 },
  remove: { marginTop: space.xl, marginRight: -space.sm },
});
