import { TOAST_MIN_HEIGHT } from '../../components/overlays/toastLayout';
import { space } from '../../theme/metrics';

/** The column of tick boxes and plus signs. */
export const LEADING_WIDTH = 48;

export const LIST_MARGIN = space.lg;

/** What stays free below the last row, and below the input, so that a toast covers neither. */
export const TOAST_ROOM = TOAST_MIN_HEIGHT + space.xl;
