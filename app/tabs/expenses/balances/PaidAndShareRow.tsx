import { memo } from 'react';
import { CardSegment, type SegmentPosition } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';

interface Props {
  name: string;
  paid: string;
  share: string;
  /** The first row holds the columns' names. */
  position: SegmentPosition;
}

const headText = { tone: 'muted', weight: 'medium' } as const;

export const PaidAndShareRow = memo(function PaidAndShareRow({ name, paid, share, position }: Props) {
  const styles = useStyles();
  const isHead = position === 'first';
  const text = isHead ? headText : undefined;
  return (
    <CardSegment
      accessible
      role="group"
      aria-hidden={isHead}
      aria-label={`${name}: paid ${paid}, share ${share}`}
      position={position}
      style={[styles.row, isHead && styles.head]}
    >
      <Text {...text} variant="small" style={styles.name}>
        {name}
      </Text>
      <Text {...text} variant="small" align="right" style={styles.figure}>
        {paid}
      </Text>
      <Text {...text} variant="small" align="right" style={styles.figure}>
        {share}
      </Text>
    </CardSegment>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    padding: space.md,
  },
  head: { backgroundColor: palette.quiet },
  name: { flex: 1, minWidth: '25%' },
  figure: { minWidth: '25%', maxWidth: '100%' },
}));
