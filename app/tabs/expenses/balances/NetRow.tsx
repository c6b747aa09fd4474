import type { Trip } from '@wayhuddle/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CardSegment, type SegmentPosition } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { nameInList, type Person } from '../../../data/people';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { textSizes } from '../../../theme/typography';
import { useShareOfCard } from '../useShareOfCard';
import { signedFigure, standingLabel, toneOfNet } from '../wording';

const MOST_BESIDE_A_BAR = 0.33;

interface Props {
  trip: Trip;
  person: Person;
  net: string;
  /** The bar's length, from −1 to 1. */
  reach: number;
  /** In characters. All rows leave room for it, so that their bars line up. */
  longestNet: number;
  position: SegmentPosition;
}

export const NetRow = memo(function NetRow({ trip, person, net, reach, longestNet, position }: Props) {
  const styles = useStyles();
  const netShare = useShareOfCard()(longestNet, textSizes.body.fontSize);
  const hasBar = netShare <= MOST_BESIDE_A_BAR;
  const standing = standingLabel(person);
  return (
    <CardSegment position={position}>
      <Tappable
        testID="balance"
        feedback="fill"
        onPress={() => rootNavigation.navigate('PersonBalance', { tripId: trip.id, personId: person.id })}
        style={styles.row}
      >
        <Avatar name={person.name} hue={person.hue} />
        <View style={styles.name}>
          <Text numberOfLines={2}>{nameInList(person)}</Text>
          {standing && (
            <Text variant="caption" tone="muted">
              {standing}
            </Text>
          )}
        </View>
        {hasBar && (
          <View style={styles.track}>
            {net !== '0' && (
              <View
                style={[
                  styles.bar,
                  reach > 0 ? styles.owed : styles.owing,
                  { width: `${Math.round(Math.abs(reach) * 50)}%` },
                ]}
              />
            )}
          </View>
        )}
        <Text
          weight="bold"
          align="right"
          tone={toneOfNet(net)}
          style={hasBar ? { minWidth: `${Math.ceil(netShare * 100)}%` } : styles.net}
        >
          {signedFigure(net, trip.currency)}
        </Text>
      </Tappable>
    </CardSegment>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  name: { flex: 1, minWidth: '20%', marginLeft: space.sm },
  track: { width: '24%', height: 10 },
  bar: { position: 'absolute', height: '100%', minWidth: 3, borderRadius: 3 },
  owed: { left: '50%', backgroundColor: palette.success },
  owing: { right: '50%', backgroundColor: palette.danger },
  net: { maxWidth: '100%', marginLeft: 'auto' },
}));
