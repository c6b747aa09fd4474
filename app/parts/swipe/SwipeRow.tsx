import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CardSegment, type SegmentPosition } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { motion } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { SwipeControls } from './swipeControls';
import { ACTION_WIDTH, SLOP, type SwipeMotion, UNFOLDED } from './useSwipeMotion';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  rowKey: string;
  position: SegmentPosition;
  onPress: () => void;
  onDelete: () => Promise<void>;
  testID: string;
  children: ReactNode;
}

export function SwipeRow({ rowKey, position, onPress, onDelete, testID, children }: Props) {
  const styles = useStyles();
  const controls = use(SwipeControls);
  if (!controls) throw new Error('A SwipeRow belongs in a SwipeList');
  const isOpen = useStore(controls.state, ({ openKey }) => openKey === rowKey);
  const content = useRef<View>(null);
  const { movingKey, offset, maxHeight } = controls.swipe;
  const sliding = useAnimatedStyle(() => {
    const isMoving = movingKey.get() === rowKey;
    return {
      maxHeight: isMoving ? maxHeight.get() : UNFOLDED,
      transform: [{ translateX: isMoving ? offset.get() : 0 }],
    };
  });

  const remove = () => void controls.remove(rowKey, content.current?.offsetHeight, onDelete);
  useLayoutEffect(() => (isOpen ? controls.whenAllTheWay(remove) : undefined));
  const noteTouch = () => {
    controls.onTouch(rowKey);
    return false;
  };

  return (
    <CardSegment testID={testID} position={position} onStartShouldSetResponderCapture={noteTouch}>
      {isOpen && <DeleteAction swipe={controls.swipe} onPress={remove} />}
      <Animated.View style={[styles.face, sliding]}>
        <Tappable
          ref={content}
          feedback="fill"
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
          onPress={() => controls.onPress(onPress)}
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
  // Chrome sends no click for a tap that closely follows a flick, so the button alone would miss it.
  const tap = Gesture.Tap().maxDistance(SLOP).runOnJS(true).onStart(onPress);
  return (
    <View style={[StyleSheet.absoluteFill, styles.behind]}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <Animated.View style={[styles.action, following]}>
          <Tappable onPress={onPress} style={styles.button}>
            <Icon icon={Trash} size={18} tone="onDark" />
            <Text variant="small" tone="onDark" maxFontSizeMultiplier={1.5}>
              Delete
            </Text>
          </Tappable>
        </Animated.View>
      </GestureDetector>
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
