import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Failure, Loading } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { explain } from '@/store/failures';
import type { QueryResult } from '@/store/loader';

interface Props<Data> extends ComponentProps<typeof Loading> {
  query: QueryResult<Data>;
  /** Shown in place of an empty list. */
  empty?: ComponentProps<typeof Blank>;
  children: (data: Data) => ReactNode;
}

export function Gone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Blank icon="search" hue="grey" title={t('frame.gone.title')} text={t('frame.gone.text')} />
  );
}

/** Draws a query: its data if there is any, or else why there is none. */
export function Loaded<Data>({ query, empty, children, ...loading }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refresh } = query;
  const online = useOnline();
  const retry = useAction(refresh, { worksOffline: true });

  if (empty && Array.isArray(data) && data.length === 0) return <Blank {...empty} />;
  if (data !== undefined) return children(data);
  if (error?.gone) return <Gone />;
  if (!online)
    return <Failure offline text={t('frame.notStored')} busy={retry.busy} onRetry={retry.run} />;
  return error ? <Failure text={explain(error)} onRetry={retry.run} /> : <Loading {...loading} />;
}
