import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Icon, IconCircle, Row, Stack, Text } from '@/components/common';
import { useMe } from '@/store/signIn';

/** Asks for a password of one's own, for as long as the password is a temporary one. */
export function OwnPasswordCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { passwordIsTemporary } = useMe();
  if (!passwordIsTemporary) return null;

  return (
    <Card tint="yellow" compact onPress={() => navigation.navigate('ChangePassword')}>
      <Row>
        <IconCircle icon="key" hue="yellow" ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">{t('signIn.chooseOwnPassword')}</Text>
          <Caption>{t('signIn.passwordIsTemporary')}</Caption>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
