import type { ReactElement } from 'react';
import { Loaded, Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { RouteProps } from '@/navigation/types';
import { useResource } from '@/store/loader';
import { useOwnPlans } from '@/store/plans';
import { bankPlans } from '@/store/plans/bank';
import { fieldsOf } from '@/store/plans/draft';
import { useKeptDrafts } from '@/store/plans/keptDrafts';
import { LeadView } from './LeadView';

/** One of my plans as it stands in the editor, or a plan from the bank. */
export function RehearseScreen({ route }: RouteProps<'Rehearse'>): ReactElement {
  const { id } = route.params;
  const { homeZone } = useDirectory();
  const draft = useKeptDrafts((drafts) => drafts.find((each) => each.id === id)?.draft);
  const saved = useOwnPlans().data?.find((plan) => plan.id === id);
  const own = (draft && fieldsOf(draft)) ?? saved;
  const shared = useResource(bankPlans, own ? null : id);
  const plan = own ?? shared.data;
  if (plan) return <LeadView id={`rehearsal:${id}`} blocks={plan.blocks} zone={homeZone} />;

  return (
    <Page>
      <Loaded query={shared}>{() => null}</Loaded>
    </Page>
  );
}
