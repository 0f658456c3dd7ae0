import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called by the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` above the whole app. iOS drops a presentation that starts while a `Modal` is
 * being dismissed, so there a window overlay lets a sheet hand over to another sheet or a picker.
 */
export function Overlay({ onRequestClose, children }: OverlayProps) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
