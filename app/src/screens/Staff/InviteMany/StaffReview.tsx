import type { StaffRow } from '@inhopp/contract/invites';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  ListCard,
  ListRow,
  Notice,
  SectionTitle,
  Segments,
  Stack,
  ToggleRow,
} from '@/components/common';
import { OnlineButton, Page } from '@/components/features/frame';
import { Paged } from '@/components/features/review/Paged';
import { useJustShown } from '@/hooks/forms/useJustShown';
import { countRows, type StaffListFlow } from '@/hooks/staff/useStaffList';
import { dotted } from '@/utils/dotted';
import { ListedCoach } from './ListedCoach';
import { ListTotals } from './ListTotals';
import { UnknownNames } from './UnknownNames';

type Props = NonNullable<StaffListFlow['review']> & { flow: StaffListFlow };

const needsLook = ({ problems, hasNamesake, status }: StaffRow): boolean =>
  problems.length > 0 || hasNamesake || status === 'deactivated';

function Footer({ preview: { rows }, flow }: Props): ReactElement {
  const { t } = useTranslation();
  const justShown = useJustShown('review');
  const [added, joining] = [countRows(rows, 'new'), countRows(rows, 'joins')];
  const faulty = countRows(rows, 'problem');
  const canSave = added + joining > 0;
  const save = t(`invites.review.${added > 0 ? 'invite' : 'update'}`, { count: added || joining });

  return (
    <Stack gap="sm">
      <Notice kind="error" text={flow.error} />
      <Caption align="center">
        {canSave && faulty > 0 && t('invites.review.leavesOut', { count: faulty })}
      </Caption>
      <OnlineButton
        label={canSave ? save : t('invites.review.another')}
        busy={flow.busy}
        paused={justShown}
        onPress={canSave ? flow.save : flow.back}
      />
    </Stack>
  );
}

export function StaffReview(props: Props): ReactElement {
  const { t } = useTranslation();
  const { preview, upload, flow } = props;
  const { rows, notes, unusedColumns } = preview;
  const lists = { check: rows.filter(needsLook), all: rows };
  const [wanted, setView] = useState<keyof typeof lists>('check');
  const view = lists.check.length > 0 ? wanted : 'all';

  const placeOf = ({ sheet, line }: Pick<StaffRow, 'sheet' | 'line'>): string =>
    dotted(sheet, t('timetable.line', { line }));

  return (
    <Page subtitle={t('invites.review.title')} onBack={flow.back} footer={<Footer {...props} />}>
      <ListTotals rows={rows} />
      {unusedColumns.length > 0 && (
        <Notice
          kind="neutral"
          text={t('invites.review.unusedColumns', {
            count: unusedColumns.length,
            names: unusedColumns.join(', '),
          })}
        />
      )}
      {preview.guessedNameOrder && (
        <ListCard>
          <ToggleRow
            title={t('invites.review.lastNameFirst')}
            detail={t('invites.review.readAs', { name: rows[0]?.name })}
            value={!!upload.choices.lastNameFirst}
            onChange={(lastNameFirst) => flow.choose({ lastNameFirst })}
          />
        </ListCard>
      )}
      <UnknownNames unmatched={preview.unmatched} flow={flow} />
      {lists.check.length > 0 && (
        <Segments
          label={t('timetable.review.show')}
          options={(['check', 'all'] as const).map((value) => ({
            value,
            label: t(`invites.review.${value}`),
            count: lists[value].length,
            hue: value === 'check' ? 'red' : 'blue',
          }))}
          value={view}
          onChange={setView}
        />
      )}
      <Paged key={view} items={lists[view]}>
        {(row) => <ListedCoach row={row} place={placeOf(row)} />}
      </Paged>
      {notes.length > 0 && (
        <>
          <SectionTitle title={t('invites.review.notes')} />
          <Paged items={notes}>
            {(note) => <ListRow title={note.text} detail={placeOf(note)} />}
          </Paged>
        </>
      )}
    </Page>
  );
}
