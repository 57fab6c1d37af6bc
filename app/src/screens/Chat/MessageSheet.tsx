import type { Message } from '@inhopp/contract/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Sheet, Stack } from '@/components/common';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useCopy } from '@/hooks/common/useCopy';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { deleteMessage } from '@/store/chat/messages';
import { mayDelete } from '@/store/chat/rules';
import { useMe } from '@/store/signIn';

interface Props {
  message: Message;
  onClose: () => void;
}

export function MessageSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { personName, homeZone } = useDirectory();
  const sentAt = useDateWords().moment(message.createdAt, homeZone, useNow());
  const [confirming, setConfirming] = useState(false);

  const copy = useCopy();
  const erase = useAction(() => deleteMessage(message.id).then(onClose), { inline: true });

  function copyAndClose(): void {
    copy(message.text);
    onClose();
  }

  if (confirming) {
    return (
      <ConfirmSheet
        danger
        icon="delete"
        title={t('chat.delete.title')}
        text={t('chat.delete.text')}
        confirmLabel={t('common.delete')}
        busy={erase.busy}
        error={erase.error}
        onConfirm={erase.run}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      icon="chat-fill"
      hue="green"
      title={personName(message.senderId)}
      subtitle={sentAt}
      onClose={onClose}
    >
      <Stack gap="none">
        {!!message.text && (
          <ListRow icon="copy" title={t('chat.copy')} chevron={false} onPress={copyAndClose} />
        )}
        {mayDelete(me, message) && (
          <OnlineRow
            icon="delete"
            hue="red"
            tone="red"
            title={t('chat.delete.action')}
            chevron={false}
            onPress={() => setConfirming(true)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
