import type { ReactNode } from 'react';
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
