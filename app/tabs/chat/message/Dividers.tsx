import { addDays } from '@wayhuddle/domain';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useToday } from '../../../components/hooks/useClock';
import { Text } from '../../../components/Text';
import { dayLabel } from '../../../locale/dates';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';

export function DayDivider({ day }: { day: string }) {
  const styles = useStyles();
  const today = useToday();
  const label = day === today ? 'Today' : day === addDays(today, -1) ? 'Yesterday' : dayLabel(day);
  return <Chip variant="muted" label={label} style={styles.day} />;
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="caption" weight="medium" tone="danger">
        New messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { alignSelf: 'center', marginTop: space.md, marginBottom: 2 },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: 2,
  },
  rule: { flex: 1, height: 1, backgroundColor: palette.inputEdge },
}));
