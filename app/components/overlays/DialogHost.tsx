import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../theme/metrics';
import { Button } from '../Button';
import { Text } from '../Text';
import { openDialogs } from './dialogs';
import { Overlay } from './Overlay';

export function DialogHost() {
  const dialog = useStore(openDialogs, (dialogs) => dialogs[0]);
  return (
    <Overlay
      placement="middle"
      visible={Boolean(dialog)}
      label={dialog?.title}
      onClose={() => dialog?.dismiss()}
    >
      {dialog && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {dialog.title}
          </Text>
          {dialog.message ? <Text tone="muted">{dialog.message}</Text> : null}
          <View style={styles.buttons}>
            {dialog.buttons.map((button, index) => (
              <Button key={index} {...button} />
            ))}
          </View>
        </ScrollView>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xl },
  buttons: { gap: space.sm, marginTop: space.md },
});
