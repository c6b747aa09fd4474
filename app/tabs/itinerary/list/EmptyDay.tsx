import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { dayLabel } from '../../../locale/dates';
import { radius, space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';

interface Props {
  day: string;
  onAdd: (day: string) => void;
}

export const EmptyDay = memo(function EmptyDay({ day, onAdd }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      feedback="fill"
      aria-label={`Nothing planned. Add to ${dayLabel(day)}`}
      onPress={() => onAdd(day)}
      style={styles.box}
    >
      <Icon icon={Plus} size={16} tone="muted" />
      <Text variant="small" tone="muted">
        Nothing planned
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.inputEdge,
  },
}));
