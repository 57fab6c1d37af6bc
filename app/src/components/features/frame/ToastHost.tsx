import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '@/components/common';
import { AboveSheets } from '@/components/common/Sheet/AboveSheets';
import { dismissToast, useFeedback } from '@/store/feedback';
import { spacing } from '@/theme';

// react-native-web puts modals at 9999.
const aboveModals = 10_000;

/** Toasts stand at the top, clear of the keyboard, sheets and the main action. */
export function ToastHost(): ReactElement | null {
  const shown = useFeedback((state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!shown) return null;
  const { id, action, ...toast } = shown;

  function act(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <AboveSheets>
      <View key={id} style={[styles.place, { top }]}>
        <Toast {...toast} action={action && { ...action, onPress: act }} />
      </View>
    </AboveSheets>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: aboveModals,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
