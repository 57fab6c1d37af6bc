import { limits } from '@inhopp/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Caption, Field, IconButton, Row, TextField } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { pickImage } from '@/services/pickImage';
import { editDraft, setDraftPicture, useDraft } from '@/store/chat/drafts';
import { sendDraft } from '@/store/chat/outbox';
import { toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { colors, radii, sizes, spacing } from '@/theme';
import { typingProps } from './typingProps';

interface Props {
  channelId: string;
  onSent: () => void;
}

export function Composer({ channelId, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const draft = useDraft(channelId);
  const [picking, setPicking] = useState(false);
  const { length } = draft.text.trim();
  const tooLong = length > limits.messageText;
  const sendable = online && !tooLong && (length > 0 || !!draft.picture);

  function send(): void {
    if (!sendable) return;
    sendDraft(channelId, me.id, draft);
    onSent();
  }

  function pick(): void {
    setPicking(true);
    pickImage()
      .then((picture) => picture && setDraftPicture(channelId, picture))
      .catch(() => toast.error(t('chat.image.unreadable')))
      .finally(() => setPicking(false));
  }

  return (
    <Field
      hideLabel
      label={t('chat.message')}
      hint={online ? undefined : t('common.needsConnection')}
      error={tooLong ? t('fields.tooLong', { limit: limits.messageText }) : undefined}
      counter={tooLong ? `${length}/${limits.messageText}` : undefined}
    >
      {draft.picture && (
        <Row style={styles.attachment}>
          <Image alt="" source={{ uri: draft.picture.uri }} style={styles.preview} />
          <Caption grow>{t('chat.image.ready')}</Caption>
          <IconButton
            plain
            icon="close"
            label={t('chat.image.remove')}
            onPress={() => setDraftPicture(channelId, undefined)}
          />
        </Row>
      )}
      <Row gap="sm" align="end">
        <View style={styles.button}>
          <IconButton icon="image-add" label={t('chat.image.add')} busy={picking} onPress={pick} />
        </View>
        <TextField
          grow
          hideLabel
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          aria-invalid={tooLong}
          value={draft.text}
          onChangeText={(text) => editDraft(channelId, { text })}
          style={styles.input}
          {...typingProps(draft.text, send)}
        />
        <View style={styles.button}>
          <IconButton
            icon="send"
            hue="blue"
            label={t('chat.send')}
            disabled={!sendable}
            onPress={send}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 0,
    maxHeight: sizes.field * 3,
    alignSelf: 'center',
    textAlignVertical: 'center',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  button: { height: sizes.field, justifyContent: 'center', marginHorizontal: -spacing.xxs },
  attachment: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  preview: { width: sizes.circle.lg, height: sizes.circle.lg, borderRadius: radii.sm },
});
