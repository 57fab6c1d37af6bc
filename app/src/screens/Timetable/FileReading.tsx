import type { ImportChoices } from '@inhopp/contract/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionTitle } from '@/components/common';
import type { StepProps } from '@/utils/importSteps';
import { Paged } from './Paged';

interface Props extends StepProps {
  onRevise: (change: ImportChoices) => void;
}

/** How the file was read. */
export function FileReading({ preview: { notes } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('timetable.review.notes')} />
      <Paged items={notes}>
        {({ text, line }) => <ListRow title={text} detail={t('timetable.line', { line })} />}
      </Paged>
    </>
  );
}
