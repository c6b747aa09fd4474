import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { dayLabel } from '../../../locale/dates';
import { space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { textSizes } from '../../../theme/typography';
import { OUTSIDE } from './rows';

/** The name is one short line, so its target reaches down over the day's title. */
const REACH = THUMB_SIZE - textSizes.small.lineHeight - space.xs;

interface Props {
  tripName: string;
  section: string;
  dayNumber: number;
  isToday: boolean;
  isCompact: boolean;
  onToggle: (section: string) => void;
  testID: string;
}

export const DayHeader = memo(function DayHeader(props: Props) {
  const { tripName, section, dayNumber, isToday, isCompact, onToggle, testID } = props;
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.header}>
      <View style={styles.words}>
        <Tappable
          aria-expanded={!isCompact}
          accessibilityHint={isCompact ? 'Shows the full view' : 'Shows the compact view'}
          onPress={() => onToggle(section)}
          style={styles.toggle}
        >
          <Text variant="small" weight="medium" numberOfLines={1} style={styles.name}>
            {tripName}
          </Text>
          <Icon icon={isCompact ? ChevronsUpDown : ChevronsDownUp} size={16} />
        </Tappable>
        <View accessible role="heading" aria-level={2} style={styles.title}>
          <Text variant="heading">{section === OUTSIDE ? 'Outside trip dates' : `Day ${dayNumber}`}</Text>
          {section !== OUTSIDE && <Text tone="muted"> · {dayLabel(section)}</Text>}
        </View>
      </View>
      {isToday && <Chip label="Today" />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    marginBottom: space.xs,
    backgroundColor: palette.page,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  toggle: {
    zIndex: 1,
    minWidth: THUMB_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xs,
    paddingBottom: REACH,
    marginBottom: -REACH,
  },
  name: { flexShrink: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
}));
