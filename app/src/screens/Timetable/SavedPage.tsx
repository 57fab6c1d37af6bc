import type { SavedImport } from '@inhopp/contract/timetable';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption } from '@/components/common';
import { Page } from '@/components/features/frame';
import { useJustShown } from '@/hooks/forms/useJustShown';
import { useOpenPlanning } from '@/hooks/navigation/useOpenPlanning';
import { useToday } from '@/hooks/time/useNow';
import { ImportSummary } from './ImportSummary';
import { Introduction } from './Introduction';

/** What an import or a copy has just done. */
export function SavedPage({
  result,
  children,
}: PropsWithChildren<{ result: SavedImport }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlanning = useOpenPlanning();
  const justShown = useJustShown();
  const { span, batchId } = result;
  const today = useToday(span?.gymId);
  const isUnderWay = span && span.from < today && today <= span.to;

  return (
    <Page
      footer={
        <Button
          label={t('timetable.done.open')}
          paused={justShown}
          onPress={() =>
            openPlanning({ gymId: span?.gymId, date: isUnderWay ? today : span?.from })
          }
        />
      }
    >
      <Introduction title={t('timetable.done.title')} text={t('timetable.done.text')} />
      <ImportSummary totals={result} saved />
      {children}
      {!!batchId && (
        <>
          <Button
            variant="secondary"
            icon="undo"
            label={t('terms.undo.open')}
            onPress={() => navigation.dispatch(StackActions.replace('UndoTimetable', { batchId }))}
          />
          <Caption align="center">{t('terms.undo.later')}</Caption>
        </>
      )}
    </Page>
  );
}
