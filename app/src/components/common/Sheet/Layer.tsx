import type { ComponentType, Context, PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useScreenFocused } from '@/hooks/navigation/useScreenFocused';
import { TopOfLayer } from './AboveSheets';
import { useCovered } from './openLayers';

type Props = PropsWithChildren<{ label: string; onClose: () => void }>;

// Modal wraps its content in these two, so that a list inside it scrolls by itself even where the
// Modal is rendered within another list. React Native's types leave them out.
const OutsideLists = (Modal as unknown as { Context: ComponentType<PropsWithChildren> }).Context;
const ScrollContext = (ScrollView as unknown as { Context: Context<null> }).Context;

/**
 * iOS drops a Modal that is presented while another is open or closing, so there sheets are
 * overlays on the window, of which any number may come and go.
 */
function OpenLayer({ label, onClose, children }: Props): ReactElement {
  const covered = useCovered();

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          <OutsideLists>
            <ScrollContext value={null}>{children}</ScrollContext>
          </OutsideLists>
          {!covered && <TopOfLayer />}
        </View>
      </FullWindowOverlay>
    );
  }

  return (
    <Modal
      aria-label={label}
      aria-hidden={covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
      {!covered && <TopOfLayer />}
    </Modal>
  );
}

/** Lifts a sheet above the app. */
export function Layer(props: Props): ReactElement | null {
  // A tapped push may open another screen. The sheet then waits with its own.
  return useScreenFocused() ? <OpenLayer {...props} /> : null;
}
