import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';

interface CardProps extends ViewProps {
  padded?: boolean;
  /** Draws a line between its children. */
  divided?: boolean;
}

export function Card({ padded, divided, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <CardSegment {...props} position="only" style={[padded && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </CardSegment>
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

export type SegmentPosition = 'first' | 'middle' | 'last' | 'only';

export function segmentPosition(index: number, count: number): SegmentPosition {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

/** One row's part of a card, for virtualised lists, whose rows have no common parent to draw it. */
export function CardSegment({ position, style, ...props }: ViewProps & { position: SegmentPosition }) {
  const styles = useStyles();
  return <View {...props} style={[styles.segment, styles[position], style]} />;
}

// The margin keeps all segments equally tall: FlashList overlooks a row that changes by one point.
const top = {
  marginTop: -1,
  borderTopWidth: 1,
  borderTopLeftRadius: radius.card,
  borderTopRightRadius: radius.card,
};
const bottom = { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card };

const useStyles = themedStyles((palette) => ({
  segment: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: top,
  middle: {},
  last: bottom,
  only: { ...top, ...bottom },
  padded: { padding: space.lg },
  divider: { height: 1, backgroundColor: palette.line },
}));
