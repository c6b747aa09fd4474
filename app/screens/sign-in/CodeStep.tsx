import { zodResolver } from '@hookform/resolvers/zod';
import { callInputs, MINUTE_MS, Refusal, SIGN_IN_CODE_LIFE_MS, signInCodeSchema } from '@wayhuddle/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { Text } from '../../components/Text';
import { signIn } from '../../data/session';
import { useAction } from '../../parts/useAction';
import { ResendButton } from './ResendButton';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(callInputs.verifyCode),
    defaultValues: { email, code: '' },
  });
  const verify = useAction(handleSubmit(({ code }) => signIn(email, code)));

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => backButton.remove();
  }, [onChangeEmail]);

  function onType(text: string) {
    verify.clearError();
    if (signInCodeSchema.safeParse(text).success) void verify.run();
  }

  function startOver() {
    verify.clearError();
    reset();
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        Check your inbox
      </Text>
      <ControlledInput
        control={control}
        name="code"
        label="Code"
        hint={`Sent to ${email}. It works for ${SIGN_IN_CODE_LIFE_MS / MINUTE_MS} minutes.`}
        error={verify.error}
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={onType}
        onSubmitEditing={() => verify.run()}
      />
      <Button
        label={verify.error && !(verify.failure instanceof Refusal) ? 'Try again' : 'Sign in'}
        busy={verify.busy}
        onPress={() => verify.run()}
      />
      <View style={styles.otherWays}>
        <ResendButton email={email} onSent={startOver} />
        <Button variant="quiet" label="Change address" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
