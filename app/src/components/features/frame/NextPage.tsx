import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Notice } from '@/components/common';
import type { Action } from '@/hooks/forms/useAction';

/** Ends a list that has more to fetch. */
export function NextPage({ loadMore }: { loadMore: Action<void> }): ReactElement {
  const { t } = useTranslation();
  if (!loadMore.error) return <Loading spinner />;
  return (
    <Notice
      kind="error"
      text={loadMore.error}
      action={{ label: t('common.retry'), onPress: loadMore.run }}
    />
  );
}
