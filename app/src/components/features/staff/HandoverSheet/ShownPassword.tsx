import type { User } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconButton, Stack, Text, TextLink } from '@/components/common';
import { useAction } from '@/hooks/useAction';
import { copyText } from '@/services/clipboard';
import { toast } from '@/store/feedback';
import { serverAddress } from '@/store/server';

export function ShownPassword({
  coach,
  password,
}: {
  coach: User;
  password: string;
}): ReactElement {
  const { t } = useTranslation();
  const copy = useAction(
    async (text: string) => {
      if (await copyText(text)) toast.success(t('common.copied'));
      else toast.error(t('coaches.copyFailed'));
    },
    { worksOffline: true },
  );
  const { language: lng, email } = coach;
  const message = t('coaches.signInMessage', { lng, email, password, address: serverAddress() });

  return (
    <Stack gap="xs">
      <Card
        tint="blue"
        compact
        action={
          <IconButton
            icon="copy"
            plain
            hue="blue"
            label={t('coaches.copyPassword')}
            onPress={() => copy.run(password)}
          />
        }
      >
        <Text variant="title" selectable>
          {password}
        </Text>
      </Card>
      <Caption>{t('coaches.shownOnce', { days: limits.temporaryPasswordDays })}</Caption>
      <TextLink icon="copy" label={t('coaches.copyMessage')} onPress={() => copy.run(message)} />
    </Stack>
  );
}
