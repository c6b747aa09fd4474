import { type Slot, squeezeBetween } from '@wayhuddle/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useTravel } from '../../../data/legs';
import { squeezeLabel } from '../../../locale/travel';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { TravelChip } from './TravelChip';

/** What lies above a stop's card: the line from the stop before, the travel time, and any warning. */
export function WayThere({ tripId, stop, previous, unfinished }: Slot & { tripId: string }) {
  const styles = useStyles();
  const travel = useTravel(tripId, previous, stop);
  const squeeze = previous && squeezeBetween(previous, stop, travel);
  const clash = unfinished && squeezeBetween(unfinished, stop);
  if (travel.kind === 'none' && !squeeze && !clash) return previous ? <View style={styles.gap} /> : null;

  return (
    <View testID="way-there" style={[styles.way, !previous && styles.atDayStart]}>
      {previous && (
        <View style={styles.track}>
          <View style={[styles.line, travel.kind === 'skippedCountry' && styles.broken]} />
        </View>
      )}
      <TravelChip tripId={tripId} travel={travel} />
      {squeeze && <Chip variant="warning" icon={TriangleAlert} label={squeezeLabel(squeeze)} />}
      {clash && <Chip variant="warning" icon={TriangleAlert} label={`Overlaps “${unfinished.title}”`} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gap: { height: space.sm },
  way: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingLeft: 52,
    paddingVertical: 9,
  },
  atDayStart: { paddingLeft: 0, paddingTop: 0 },
  // iOS dashes a border only when it has all four sides, so the track shows one side of a whole box.
  track: { position: 'absolute', top: 0, bottom: 0, left: space.xxl, width: 2, overflow: 'hidden' },
  line: { flex: 1, width: space.sm, borderWidth: 2, borderColor: palette.inputEdge },
  broken: { borderStyle: 'dashed' },
}));
