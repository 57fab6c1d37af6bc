import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BlockBar, Row, Text } from '@/components/common';
import type { Editing } from '@/store/plans/editing';
import { minutesOf } from '@/utils/blocks';

export function PlanTotal({ editing }: { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const minutes = useStore(
    editing.store,
    useShallow(({ draft }) => minutesOf(draft.blocks)),
  );
  const count = sum(minutes);

  return (
    <Row>
      <BlockBar minutes={minutes} grow />
      <Text variant="heading" role="status" aria-label={t('plans.editor.total', { count })}>
        {t('common.minutes', { count })}
      </Text>
    </Row>
  );
}
