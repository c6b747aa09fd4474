import { useWindowDimensions } from 'react-native';
import { column, space } from '../../theme/metrics';

/** A little over the mean width of a printed amount's characters, in ems. */
const FIGURE_WIDTH = 0.56;

/** For keeping a long amount whole: the part of a card's width that so many characters of it take. */
export function useShareOfCard(): (characters: number, fontSize: number) => number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, column.maxWidth) - 4 * space.lg;
  return (characters, fontSize) => (characters * FIGURE_WIDTH * fontSize * fontScale) / room;
}
