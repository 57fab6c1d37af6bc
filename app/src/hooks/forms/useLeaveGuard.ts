import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { t } from '@/i18n';
import { confirm } from '@/store/feedback';

/** The same question for a sheet that is closed with unsaved changes. */
export const confirmDiscard = (wording?: {
  title: string;
  confirmLabel: string;
}): Promise<boolean> =>
  confirm({
    title: t('frame.leave.title'),
    text: t('frame.leave.text'),
    confirmLabel: t('frame.leave.discard'),
    cancelLabel: t('frame.leave.stay'),
    danger: true,
    ...wording,
  });

/**
 * Asks before the screen is left, or the page reloaded, with unsaved changes. Returns a function
 * for after a save: it goes back, or does what it is given, without asking.
 */
export function useLeaveGuard(unsaved: boolean, ask = confirmDiscard): (go?: () => void) => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (await (allowed.current || ask())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const hold = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);

  return (go = goBack) => {
    // The user may have left while the save was on its way.
    if (!navigation.isFocused()) return;
    allowed.current = true;
    go();
    allowed.current = false;
  };
}
