import type { Candidate } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '@/components/common';
import { countPresent } from '@/utils/sessionRules';
import { CandidateList } from '../CandidateList';

export function WhoCanTake({
  candidates,
  zone,
}: {
  candidates: Candidate[];
  zone: string;
}): ReactElement {
  const { t } = useTranslation();
  const count = countPresent(candidates);
  const nobody = count === 0;

  return (
    <>
      {nobody && <Notice kind="warning" title={t('swap.nobody')} text={t('swap.nobodyHint')} />}
      {candidates.length > 0 && (
        <Card tint="grey" gap="sm">
          {!nobody && <Text variant="strong">{t('swap.canTake', { count })}</Text>}
          <CandidateList candidates={candidates} zone={zone} />
        </Card>
      )}
    </>
  );
}
