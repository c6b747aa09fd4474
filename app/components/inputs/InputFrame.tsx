import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';

export interface FrameProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FrameProps {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function InputFrame({ label, hint, error, style, noteId, counter, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      {children}
      {error || hint || counter ? (
        <View style={styles.notes}>
          <View id={noteId} style={styles.note}>
            {error ? (
              <ErrorText message={error} />
            ) : (
              <Text variant="small" tone="muted">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

interface BoxProps {
  focused?: boolean;
  invalid: boolean;
  children: ReactNode;
}

export function InputBox({ focused, invalid, children }: BoxProps) {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  notes: { flexDirection: 'row', gap: space.sm },
  note: { flex: 1 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.main, outlineColor: palette.main, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
