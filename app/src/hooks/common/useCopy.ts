import { useAction } from '@/hooks/forms/useAction';
import { t } from '@/i18n';
import { copyText } from '@/services/clipboard';
import { toast } from '@/store/feedback';

/** Copies a text to the clipboard, and says so. */
export const useCopy = (): ((text: string) => void) =>
  useAction(
    async (text: string) => {
      if (await copyText(text)) toast.success(t('common.copied'));
      else toast.error(t('account.notCopied'));
    },
    { worksOffline: true },
  ).run;
