import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { routeMark } from '../theme/routeMark';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { RouteLine } from './RouteLine';
import { Text } from './Text';

const ART = { width: 260, height: 96 };
const HALO = 84;
const STOP = 10;
const { start, dot, end } = routeMark(ART.width, ART.height, 0.5);

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={ART}>
        <RouteLine progress={0.5} height={ART.height} tone="text" />
        <View style={[styles.stop, styles.start]} />
        <View style={[styles.stop, styles.end]} />
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon icon={icon} size={28} tone="onMain" />
          </View>
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" align="center" style={styles.narrow}>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={[styles.narrow, styles.actions]}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingBottom: 2 * space.xxl,
  },
  halo: {
    position: 'absolute',
    left: dot.x - HALO / 2,
    top: dot.y - HALO / 2,
    width: HALO,
    height: HALO,
    padding: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  stop: { position: 'absolute', width: STOP, height: STOP, margin: -STOP / 2, borderRadius: radius.pill },
  start: { left: start.x, top: start.y, backgroundColor: palette.muted },
  end: {
    left: end.x,
    top: end.y,
    borderWidth: 2,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.main,
  },
  narrow: { width: '100%', maxWidth: 300 },
  actions: { marginTop: space.lg, gap: space.sm },
}));
