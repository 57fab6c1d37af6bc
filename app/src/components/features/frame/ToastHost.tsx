import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '@/components/common';
import { AboveSheets } from '@/components/common/Sheet/AboveSheets';
import { useKeyboardTop } from '@/hooks/layout/useKeyboardTop';
import { roomForToast, useToastFloor } from '@/hooks/layout/useToastFloor';
import { dismissToast, useFeedback } from '@/store/feedback';
import { sizes, spacing } from '@/theme';

// react-native-web puts modals at 9999.
const aboveModals = 10_000;

/** Toasts stand low, clear of titles, the Offline bar, the keyboard, the main action and Undo. */
function LowToast(): ReactElement | null {
  const shown = useFeedback((state) => state.toast);
  const floor = useToastFloor();
  const keyboardTop = useKeyboardTop();
  const { bottom } = useSafeAreaInsets();
  if (!shown) return null;
  const { id, action, above, ...toast } = shown;
  const wouldCover = floor && above && floor - above < sizes.button + roomForToast;
  const height = wouldCover ? Math.min(floor, above) : (floor ?? keyboardTop);

  function act(): void {
    dismissToast();
    action?.onPress();
  }

  const card = <Toast {...toast} action={action && { ...action, onPress: act }} />;

  return (
    <AboveSheets>
      <View key={id} style={[styles.place, height ? { height } : { bottom }]}>
        {above ? (
          // A press that went through it could take the class that lies under it.
          <Pressable accessible={false} tabIndex={-1} onPress={dismissToast}>
            {card}
          </Pressable>
        ) : (
          card
        )}
      </View>
    </AboveSheets>
  );
}

export const ToastHost = (): ReactElement | false =>
  useFeedback(({ toast }) => !!toast) && <LowToast />;

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: aboveModals,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
