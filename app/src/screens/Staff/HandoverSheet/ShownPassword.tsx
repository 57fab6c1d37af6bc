import type { User } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Stack, Text, TextLink } from '@/components/common';
import { CopyRow } from '@/components/features/account/CopyRow';
import { useCopy } from '@/hooks/common/useCopy';
import { serverAddress } from '@/store/server';

export function ShownPassword({
  coach,
  password,
}: {
  coach: User;
  password: string;
}): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  const { language: lng, email } = coach;
  const message = t('coaches.signInMessage', { lng, email, password, address: serverAddress() });

  return (
    <Stack gap="xs">
      <CopyRow label={t('signIn.password')} value={password}>
        <Text variant="code" selectable grow>
          {password}
        </Text>
      </CopyRow>
      <Caption>{t('coaches.shownOnce', { days: limits.temporaryPasswordDays })}</Caption>
      <TextLink icon="copy" label={t('coaches.copyMessage')} onPress={() => copy(message)} />
    </Stack>
  );
}
