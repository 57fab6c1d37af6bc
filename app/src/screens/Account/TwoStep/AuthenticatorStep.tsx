import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type ScrollView, type TextInput } from 'react-native';
import { Button, Card, CardTitle, Text } from '@/components/common';
import { CodeField } from '@/components/features/account/CodeField';
import { CopyRow } from '@/components/features/account/CopyRow';
import { OnlineButton, Page } from '@/components/features/frame';
import { useCodeForm } from '@/hooks/account/useCodeForm';
import type { PendingTwoStep } from '@/store/account';
import { toast } from '@/store/feedback';
import { QrCode } from './QrCode';

interface Props {
  setup: PendingTwoStep;
  onConfirmed: (recoveryCodes: string[]) => void;
  onRestart: () => void;
}

export function AuthenticatorStep({
  setup: { secret, uri, confirm },
  onConfirmed,
  onRestart,
}: Props): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'twoStep.setup' });
  const scroller = useRef<ScrollView>(null);
  const codeField = useRef<TextInput>(null);
  const code = useCodeForm(async (typed) => onConfirmed(await confirm(typed)));
  const openAuthenticator = (): Promise<void> =>
    Linking.openURL(uri).catch(() => toast.error(t('noApp')));

  // The field may be out of view, under the QR code.
  function turnOn(): void {
    codeField.current?.focus();
    code.submit();
  }

  // The error is the last thing on the page, so it appears behind the footer.
  useEffect(() => {
    if (!code.failure) return undefined;
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [code.failure]);

  const footer =
    code.failure?.code === 'two_step_setup_expired' ? (
      <Button label={t('restart')} onPress={onRestart} />
    ) : (
      <OnlineButton label={t('turnOn')} busy={code.busy} onPress={turnOn} />
    );

  return (
    <Page footer={footer} scrollRef={scroller}>
      <Card animated>
        <CardTitle size="sm" text={1} title={t('add')} />
        <Text tone="muted">{t('addHow')}</Text>
        <Button
          compact
          variant="blue"
          icon="external"
          label={t('open')}
          onPress={openAuthenticator}
        />
        <QrCode text={uri} label={t('qrCode')} />
        <CopyRow label={t('key')} value={secret}>
          <Text variant="code" selectable grow>
            {secret.replace(/.{4}(?!$)/g, '$& ')}
          </Text>
        </CopyRow>
        <CopyRow label={t('link')} value={uri}>
          <Text variant="caption" selectable grow>
            {uri}
          </Text>
        </CopyRow>
      </Card>
      <Card animated>
        <CardTitle size="sm" text={2} title={t('confirm')} />
        <CodeField ref={codeField} {...code.field} />
      </Card>
    </Page>
  );
}
