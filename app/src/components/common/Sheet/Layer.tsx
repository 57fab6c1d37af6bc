import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Lifts a sheet above the app. iOS drops a Modal that is presented while another is open or
 * closing, so there sheets are overlays on the window, of which any number may come and go.
 */
export function Layer({ label, onClose, children }: Props): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
