import type { ReactElement } from 'react';
import { Page } from '@/components/features/frame';
import { useHoursScope } from '@/hooks/hours/useHoursScope';
import type { RouteProps } from '@/navigation/types';
import { myHours } from '@/store/hours';
import { useResource } from '@/store/loader';
import { EntryList } from './EntryList';

export function MyHoursScreen({ route, navigation }: RouteProps<'MyHours'>): ReactElement {
  const period = useHoursScope(route.params);
  const query = useResource(myHours, period);

  return (
    <Page scroll={false}>
      <EntryList query={query} period={period} onChange={navigation.setParams} />
    </Page>
  );
}
