import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS shows one Modal at a time, and a sync can raise a question over an open sheet. */
export function Overlay({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}) {
  return (
    <FullWindowOverlay>
      <GestureHandlerRootView
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
      >
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
