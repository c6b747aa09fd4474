import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { column, space } from '../../theme/metrics';
import { useBottomInset } from '../hooks/useBottomInset';
import { Toast } from './Toast';
import { usePinnedHeight } from './toastLayout';
import { liveToasts } from './toasts';

export function ToastHost() {
  const toast = useStore(liveToasts, (toasts) => toasts.at(-1));
  const bottomInset = useBottomInset();
  const pinnedHeight = usePinnedHeight();
  const bottom = bottomInset + (pinnedHeight > 0 ? pinnedHeight + space.sm : 0);

  const region = (
    <KeyboardStickyView offset={{ opened: bottomInset - space.md }} style={[styles.anchor, { bottom }]}>
      <View role="status" style={styles.region}>
        {toast && <Toast key={toast.id} toast={toast} />}
      </View>
    </KeyboardStickyView>
  );
  if (Platform.OS !== 'ios') return region;

  // iOS presents modal screens above the app's root view, and stacks overlays in the order they mount.
  return toast ? (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      {region}
    </FullWindowOverlay>
  ) : null;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  region: { ...column, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
});
