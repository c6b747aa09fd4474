import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** An error, spoken when it appears. Nothing is drawn without a message. */
export function ErrorText({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={15} tone="danger" />
      </View>
      <Text variant="small" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
