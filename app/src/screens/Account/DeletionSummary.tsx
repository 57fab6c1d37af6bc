import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Notice } from '@/components/common';

export function DeletionSummary({ futureSessions }: { futureSessions: number }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });

  return (
    <>
      <Notice kind="warning" title={t('final')} text={t('downloadFirst')} />
      <ListCard animated>
        {futureSessions > 0 ? (
          <ListRow
            icon="calendar-close"
            hue="red"
            bold
            title={t('sessions', { count: futureSessions })}
            detail={t('adminsTold')}
          />
        ) : (
          <ListRow icon="calendar" hue="grey" title={t('noSessions')} />
        )}
        <ListRow icon="user-remove" hue="purple" title={t('profile')} detail={t('profileDetail')} />
        <ListRow icon="plan" hue="orange" title={t('plans')} detail={t('plansDetail')} />
        <ListRow icon="chat-fill" hue="green" title={t('messages')} />
      </ListCard>
    </>
  );
}
