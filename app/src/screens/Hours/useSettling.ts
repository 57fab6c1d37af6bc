import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { isRefusal } from '@/store/failures';
import { toast } from '@/store/feedback';
import { settleSession } from '@/store/hours';

/** Says who led the session, or with null that it was cancelled. */
export function useSettling(sessionId: string, onSettled?: () => void): Action<string | null> {
  const { t } = useTranslation();
  const { personName } = useDirectory();

  return useAction(async (coachId: string | null, key) => {
    const name = personName(coachId);
    try {
      await settleSession(sessionId, coachId, key);
    } catch (error) {
      // The usual wording says "You".
      if (isRefusal(error, 'overlap')) return toast.error(t('hours.settle.overlap', { name }));
      throw error;
    }
    toast.success(
      coachId ? t('hours.settle.credited', { name }) : t('hours.settle.markedCancelled'),
    );
    onSettled?.();
  });
}
