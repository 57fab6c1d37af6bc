import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Icon, Row, Stack, TextLink } from '@/components/common';
import { LinkedText } from '@/components/common/LinkedText';
import { useOnline } from '@/hooks/common/useOnline';
import { deliver, dropOutgoing, type Outgoing } from '@/store/chat/outbox';
import { explain } from '@/store/failures';
import { confirm } from '@/store/feedback';
import { UploadingImage } from './ChatImage';
import { styles } from './styles';

export function OutgoingBubble({ message }: { message: Outgoing }): ReactElement {
  const { id, text, picture, progress, failure } = message;
  const { t } = useTranslation();
  const online = useOnline();

  async function discard(): Promise<void> {
    const question = {
      title: t('chat.discardTitle'),
      confirmLabel: t('chat.discard'),
      danger: true,
    };
    if (await confirm(question)) dropOutgoing(id);
  }

  return (
    <>
      <View style={[styles.row, styles.myRow]}>
        <View style={[styles.bubble, styles.mine, picture && styles.withImage]}>
          {picture && (
            <UploadingImage picture={picture} progress={failure ? undefined : progress} />
          )}
          <LinkedText text={text} tone="inverse" />
        </View>
        <View
          {...(!failure && { accessible: true, role: 'img', 'aria-label': t('chat.sending') })}
          style={styles.aside}
        >
          <Icon name={failure ? 'error' : 'clock'} size="sm" tone={failure ? 'red' : 'muted'} />
        </View>
      </View>
      {failure && (
        <Stack gap="none" align="end" style={styles.failure}>
          <Caption role="alert" tone="red" align="right">
            {failure.retryable ? t('chat.notSent') : `${t('chat.notSent')}\n${explain(failure)}`}
          </Caption>
          <Row gap="md">
            <TextLink hue="grey" label={t('chat.discard')} onPress={discard} />
            <TextLink
              icon="refresh"
              label={t('common.retry')}
              disabled={!online}
              onPress={() => deliver(message)}
            />
          </Row>
        </Stack>
      )}
    </>
  );
}
