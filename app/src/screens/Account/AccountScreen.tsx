import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Caption,
  Card,
  Divider,
  ListCard,
  Pill,
  Row,
  SectionTitle,
  Stack,
  Title,
} from '@/components/common';
import { Page } from '@/components/features/frame';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import type { RouteProps } from '@/navigation/types';
import { shareOwnData } from '@/store/account';
import { useMe } from '@/store/signIn';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { LanguageChoice } from './LanguageChoice';
import { NameForm } from './NameForm';
import { PhoneSheet } from './PhoneSheet';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { myGyms } = useDirectory();
  const [changingEmail, setChangingEmail] = useState(false);
  const [changingPhone, setChangingPhone] = useState(false);
  const download = useAction(shareOwnData);

  return (
    <Page>
      <Card gap="md" animated>
        <Row>
          <Avatar id={me.id} name={me.name} size="lg" />
          <Stack gap="none" grow>
            <Title>{me.name}</Title>
            <Caption>{me.email}</Caption>
            <Caption>{myGyms.map((gym) => gym.name).join(' · ')}</Caption>
          </Stack>
        </Row>
        <Divider />
        {/* The key lets a name saved on another device replace this one. */}
        <NameForm key={me.name} name={me.name} />
        <LanguageChoice />
      </Card>
      <ListCard animated>
        <OnlineRow
          icon="call"
          hue="green"
          title={t('phone.title')}
          detail={me.phone ?? t('phone.none')}
          onPress={() => setChangingPhone(true)}
        />
      </ListCard>

      <SectionTitle title={t('account.security')} />
      <ListCard animated>
        <OnlineRow
          icon="key"
          hue="yellow"
          title={t('titles.ChangePassword')}
          trailing={me.passwordIsTemporary && <Pill hue="yellow" label={t('account.temporary')} />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <OnlineRow
          icon="mail"
          hue="blue"
          title={t('account.email.action')}
          onPress={() => setChangingEmail(true)}
        />
        <OnlineRow
          icon="shield"
          hue="green"
          title={t('titles.TwoStep')}
          trailing={
            me.twoStep ? (
              <Pill hue="green" label={t('account.on')} />
            ) : (
              <Pill label={t('account.off')} />
            )
          }
          onPress={() => navigation.navigate('TwoStep')}
        />
        <SignOutRow />
      </ListCard>

      <SectionTitle title={t('account.yourData')} />
      <ListCard animated>
        <OnlineRow
          icon="download"
          hue="blue"
          title={t('account.download')}
          detail={t('account.downloadHolds')}
          chevron={false}
          busy={download.busy}
          onPress={download.run}
        />
        <OnlineRow
          icon="delete"
          hue="red"
          tone="red"
          title={t('titles.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {changingPhone && <PhoneSheet onClose={() => setChangingPhone(false)} />}
      {changingEmail && <ChangeEmailSheet onClose={() => setChangingEmail(false)} />}
    </Page>
  );
}
