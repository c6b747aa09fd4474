import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { space } from '../theme/metrics';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import { useBottomInset } from './hooks/useBottomInset';
import { useSingleRun } from './hooks/useSingleRun';
import { ErrorText } from './inputs/ErrorText';
import { Screen } from './Screen';

interface Props extends ComponentProps<typeof HeaderBar> {
  /** Further taps are ignored until the promise that it returns has settled. */
  onSave: () => unknown;
  saveLabel?: string;
  /** For a save that began elsewhere, such as from the keyboard. */
  busy?: boolean;
  /** Why the last save failed. */
  error?: string | null;
  /** A strip below the header. */
  notice?: ReactNode;
}

export function EditorScreen({
  onSave,
  saveLabel = 'Save',
  busy,
  error,
  notice,
  children,
  ...header
}: Props) {
  const save = useSingleRun(onSave);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      header={
        <>
          <HeaderBar {...header} />
          {notice}
        </>
      }
      footer={
        <KeyboardStickyView
          offset={{ opened: bottomInset - space.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>
            <ErrorText message={error} />
            <Button label={saveLabel} busy={busy || save.busy} onPress={() => save.run()} />
          </BottomBar>
        </KeyboardStickyView>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md, padding: space.lg } });
