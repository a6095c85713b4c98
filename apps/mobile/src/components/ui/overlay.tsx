import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMotion } from './use-motion';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window while mounted. It keeps a screen reader inside, and closes on Android's back button. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useMotion() ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
