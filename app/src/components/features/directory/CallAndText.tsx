import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton, Row } from '@/components/common';
import { useMe } from '@/store/signIn';

interface Props {
  /** Nobody is offered to call themselves. */
  id: string;
  name: string;
  /** Without one, nothing is shown. */
  phone: string | null | undefined;
}

export function CallAndText({ id, name, phone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  if (!phone || id === me.id) return null;
  // In +46 (0)70…, the zero is dialled only without the country code.
  const number = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^+\d]/g, '');
  const open = (scheme: string) => (): void =>
    void Linking.openURL(`${scheme}:${number}`).catch(console.warn);

  return (
    <Row gap="none">
      <IconButton icon="call" hue="green" label={t('phone.call', { name })} onPress={open('tel')} />
      <IconButton icon="text" hue="blue" label={t('phone.text', { name })} onPress={open('sms')} />
    </Row>
  );
}
