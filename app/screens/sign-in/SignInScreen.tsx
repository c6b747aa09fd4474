import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BannerSurface } from '../../components/BannerSurface';
import { useBottomInset } from '../../components/hooks/useBottomInset';
import { RouteLine } from '../../components/RouteLine';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Room under the focused field for its error and the button. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [hasCode, setHasCode] = useState(false);
  const paddingBottom = useBottomInset();

  function askForCode(sentTo: string) {
    setEmail(sentTo);
    setHasCode(true);
  }

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <BannerSurface style={styles.banner}>
          <View style={styles.route}>
            <RouteLine progress={hasCode ? 0.72 : 0.42} height={96} />
          </View>
          <View style={styles.words}>
            <Text role="heading" variant="display" tone="onDark">
              Wayhuddle
            </Text>
            <Text tone="onDarkMuted">
              Chat, plan, split the bill and pack together. With or without signal.
            </Text>
          </View>
        </BannerSurface>
        {hasCode ? (
          <CodeStep email={email} onChangeEmail={() => setHasCode(false)} />
        ) : (
          <EmailStep email={email} onSent={askForCode} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  banner: { flexGrow: 1, maxHeight: 400, paddingVertical: space.xl, marginBottom: space.md },
  route: { flexGrow: 1, justifyContent: 'center' },
  words: { gap: space.xs, paddingHorizontal: space.xl },
});
