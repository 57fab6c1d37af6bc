import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandBackdrop, Button, Text, TextField } from '@/components/common';
import { LanguageSwitch } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { chooseServer, serverAddress } from '@/store/server';

export function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [before] = useState(serverAddress);
  const [typed, setTyped] = useState(before ?? '');
  const [refused, setRefused] = useState<string>();

  const connect = useAction(
    async () => ((await chooseServer(typed)) ? goBack() : setRefused(typed)),
    { worksOffline: true },
  );

  return (
    <BrandBackdrop title={t('signIn.server.title')} corner={<LanguageSwitch />}>
      <Text tone="muted">{t('signIn.server.text')}</Text>
      <TextField
        label={t('signIn.server.label')}
        placeholder={t('signIn.server.example')}
        icon="server"
        value={typed}
        onChangeText={setTyped}
        error={refused === typed ? t('signIn.server.notFound') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => connect.run()}
      />
      <Button label={t('signIn.server.submit')} busy={connect.busy} onPress={connect.run} />
      {before !== null && (
        <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
      )}
    </BrandBackdrop>
  );
}
