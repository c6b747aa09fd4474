import { zodResolver } from '@hookform/resolvers/zod';
import { callInputs, Refusal } from '@wayhuddle/domain';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { Text } from '../../components/Text';
import { requestSignInCode } from '../../data/session';
import { useAction } from '../../parts/useAction';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ email, onSent }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callInputs.requestCode),
    defaultValues: { email },
  });
  const send = useAction(
    handleSubmit(async (values) => {
      await requestSignInCode(values.email);
      onSent(values.email);
    }),
  );
  const wasRefused = send.failure instanceof Refusal;

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        Sign in or sign up
      </Text>
      <ControlledInput
        control={control}
        name="email"
        label="E-mail"
        hint="We’ll send you a 6-digit code. There is no password."
        error={send.error}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={send.clearError}
        onSubmitEditing={() => send.run()}
      />
      <Button
        label={send.error && !wasRefused ? 'Try again' : 'Send code'}
        busy={send.busy}
        onPress={() => send.run()}
      />
      {wasRefused && (
        <Button
          variant="quiet"
          label="I already have a code"
          onPress={() => void handleSubmit((values) => onSent(values.email))()}
        />
      )}
    </>
  );
}
