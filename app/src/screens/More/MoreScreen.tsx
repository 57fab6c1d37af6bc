import { CommonActions } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Caption,
  Card,
  Icon,
  ListCard,
  ListRow,
  Pill,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '@/components/common';
import { Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import type { RouteProps } from '@/navigation/types';
import { useMe } from '@/store/signIn';
import { dailyAdminRows, memberRows, type MoreRow, otherAdminRows } from './rows';

export function MoreScreen({ navigation }: RouteProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const isAdmin = me.role === 'admin';
  const hasRail = useWideLayout();

  const listOf = (rows: MoreRow[]): ReactNode => (
    <ListCard>
      {rows.map(({ screen, Badge, ...look }) => (
        <ListRow
          key={screen}
          {...look}
          title={t(`titles.${screen}`)}
          trailing={Badge && <Badge />}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
        />
      ))}
    </ListCard>
  );

  return (
    <Page actions={<Bell />}>
      <Card
        aria-label={`${t('titles.Account')}: ${me.name}`}
        onPress={() => navigation.navigate('Account')}
      >
        <Row>
          <Avatar id={me.id} name={me.name} size="lg" />
          <Stack gap="none" grow>
            <Row gap="sm" wrap>
              <Text variant="title" numberOfLines={2}>
                {me.name}
              </Text>
              {isAdmin && <Pill hue="purple" label={t('frame.admin')} />}
            </Row>
            <Caption>{t('frame.accountHint')}</Caption>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Card>
      {listOf(memberRows)}
      {isAdmin && <SectionTitle title={t('frame.admin')} />}
      {isAdmin && listOf([...(hasRail ? [] : dailyAdminRows), ...otherAdminRows])}
    </Page>
  );
}
