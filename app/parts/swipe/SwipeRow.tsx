import Trash from 'lucide-react-native/icons/trash';
import { createContext, type ReactNode, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { CardSegment, type SegmentPosition } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { motion } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { ACTION_WIDTH, type SwipeMotion, UNFOLDED } from './useSwipeMotion';

interface Controls {
  swipe: SwipeMotion;
  touch: (key: string) => void;
  /** Runs `open`, unless the press only ends a swipe or shuts a row. */
  press: (open: () => void) => void;
  remove: (key: string) => void;
}

export const SwipeControls = createContext<Controls | null>(null);
export const OpenRowKey = createContext('');

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  rowKey: string;
  position: SegmentPosition;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

export function SwipeRow({ rowKey, position, onPress, testID, children }: Props) {
  const styles = useStyles();
  const controls = use(SwipeControls);
  if (!controls) throw new Error('A SwipeRow belongs in a SwipeList');
  const isOpen = use(OpenRowKey) === rowKey;
  const { movingKey, offset, maxHeight } = controls.swipe;
  const sliding = useAnimatedStyle(() => {
    const isMoving = movingKey.get() === rowKey;
    return {
      maxHeight: isMoving ? maxHeight.get() : UNFOLDED,
      transform: [{ translateX: isMoving ? offset.get() : 0 }],
    };
  });
  const remove = () => controls.remove(rowKey);
  const noteTouch = () => {
    controls.touch(rowKey);
    return false;
  };

  return (
    <CardSegment testID={testID} position={position} onStartShouldSetResponderCapture={noteTouch}>
      {isOpen && <DeleteAction swipe={controls.swipe} onPress={remove} />}
      <Animated.View style={[styles.face, sliding]}>
        <Tappable
          feedback="fill"
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={remove}
          onPress={() => controls.press(onPress)}
        >
          {children}
        </Tappable>
      </Animated.View>
    </CardSegment>
  );
}

/** Its label comes in with the row's edge, and leaps after that edge once letting go would delete. */
function DeleteAction({
  swipe: { offset, isAllTheWay },
  onPress,
}: {
  swipe: SwipeMotion;
  onPress: () => void;
}) {
  const styles = useStyles();
  const leap = useDerivedValue(() => withTiming(isAllTheWay.get() ? 1 : 0, { duration: motion.quick }));
  const following = useAnimatedStyle(() => {
    const toEdge = offset.get() + ACTION_WIDTH;
    return { transform: [{ translateX: toEdge > 0 ? toEdge : toEdge * leap.get() }] };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.behind]}>
      <Animated.View style={[styles.action, following]}>
        <Tappable onPress={onPress} style={styles.button}>
          <Icon icon={Trash} size={18} tone="onDark" />
          <Text variant="small" tone="onDark" maxFontSizeMultiplier={1.5}>
            Delete
          </Text>
        </Tappable>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Without this a browser takes a sideways touch for itself.
  face: { backgroundColor: palette.card, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  behind: { alignItems: 'flex-end', backgroundColor: palette.dangerFill },
  action: { flex: 1, width: ACTION_WIDTH },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
