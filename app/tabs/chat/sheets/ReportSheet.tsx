import { zodResolver } from '@hookform/resolvers/zod';
import { callInputs, maxLength, type Message } from '@wayhuddle/domain';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ControlledInput } from '../../../components/inputs/ControlledInput';
import { ErrorText } from '../../../components/inputs/ErrorText';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/toasts';
import { Text } from '../../../components/Text';
import { callServer } from '../../../data/server';
import { useAction } from '../../../parts/useAction';
import { useChat } from '../ChatContext';

interface Props {
  visible: boolean;
  onClose: () => void;
  message: Message;
}

export function ReportSheet({ message, ...sheet }: Props) {
  const { tripId, people } = useChat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callInputs.reportMessage),
    defaultValues: { tripId, messageId: message.id, note: '' },
  });
  const report = useAction(
    handleSubmit(async (input) => {
      await callServer('reportMessage', input);
      sheet.onClose();
      showToast({ message: 'Report sent. Thank you.' });
    }),
  );
  return (
    <Sheet
      {...sheet}
      title="Report message"
      subtitle={message.text}
      footer={
        <>
          <ErrorText message={report.error} />
          <Button label="Send report" busy={report.busy} onPress={() => report.run()} />
        </>
      }
    >
      <Text>
        A copy of this message goes to the people who run Wayhuddle. {people.get(message.senderId).name} is
        not told.
      </Text>
      <ControlledInput
        control={control}
        name="note"
        label="What is wrong? (optional)"
        multiline
        limit={maxLength.note}
      />
    </Sheet>
  );
}
