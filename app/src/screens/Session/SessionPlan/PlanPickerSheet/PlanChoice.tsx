import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockBar, ChoiceRow, Pill, Stack } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { OwnPlan } from '@/store/plans';
import { minutesOf } from '@/utils/blocks';
import { dotted } from '@/utils/dotted';

interface Props {
  plan: OwnPlan;
  sessionMinutes: number;
  checked: boolean;
  onPress: () => void;
}

export function PlanChoice({ plan, sessionMinutes, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const concept = useDirectory().concept(plan.conceptId);
  const minutes = minutesOf(plan.blocks);
  const total = sum(minutes);
  const count = Math.abs(total - sessionMinutes);
  const difference = t(total < sessionMinutes ? 'plans.picker.shorter' : 'plans.picker.longer', {
    count,
  });

  return (
    <Stack gap="xxs">
      <ChoiceRow
        {...choice}
        bold
        icon={concept.icon}
        hue={concept.color}
        title={plan.title}
        detail={dotted(
          concept.name,
          t('common.minutes', { count: total }),
          plan.fromConflict && t('plans.state.conflict'),
          plan.sync !== 'synced' && t(`plans.state.${plan.sync}`),
        )}
        disabled={plan.sync !== 'synced'}
        trailing={count > 0 && <Pill hue="yellow" label={difference} />}
      />
      <BlockBar minutes={minutes} />
    </Stack>
  );
}
