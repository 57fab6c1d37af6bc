import { type ReactNode } from 'react';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import type { QueryResult } from '@/store/loader';
import { Gone, Loaded } from './Loaded';
import { Page } from './Page';

interface Props<Item> {
  id: string;
  from: QueryResult<Item[]>;
  children: (item: Item) => ReactNode;
}

/**
 * Stands in for a form's page until its record has loaded. A record that then leaves the list
 * stays open, so that nothing typed is lost and the form can finish its own save or deletion.
 */
export function WithRecord<Item extends { id: string }>({
  id,
  from,
  children,
}: Props<Item>): ReactNode {
  const item = useLastKnown(from.data?.find((each) => each.id === id));
  if (item) return children(item);
  return (
    <Page>
      <Loaded query={from}>{() => <Gone />}</Loaded>
    </Page>
  );
}
