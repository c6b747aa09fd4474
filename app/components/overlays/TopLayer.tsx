import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Draws its children above the whole app. iOS cannot present a Modal, or the share sheet, while another is
 * closing, and a menu item often does just that: so there it is a plain view on the window.
 */
export function TopLayer({ label, onClose, children }: Props) {
  const covered = useCovered();
  if (covered) return null;
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** A hidden `<Activity>` ends effects, but could leave a browser's modal lying over the screen in front. */
function useCovered(): boolean {
  const [covered, setCovered] = useState(false);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- only an effect learns that the Activity is back
    setCovered(false);
    return () => setCovered(true);
  }, []);
  return covered;
}
