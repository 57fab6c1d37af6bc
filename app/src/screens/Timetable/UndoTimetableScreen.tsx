import type { Batch } from '@inhopp/contract/timetableBatches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SelectField, Stack } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { batches, undoBatch, undoPreview } from '@/store/timetable';
import { dotted } from '@/utils/dotted';
import { UndoConsequences } from './UndoConsequences';
import { useTimetableWords } from './useTimetableWords';

const looks = {
  import: { icon: 'spreadsheet', hue: 'green' },
  copy: { icon: 'copy', hue: 'purple' },
} as const;

/** It opens on the latest import or copy and says what undoing would do, so it is its own question. */
export function UndoTimetableScreen({
  route,
  navigation,
}: RouteProps<'UndoTimetable'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { momentInText } = useDateWords();
  const { period, gymName } = useTimetableWords();
  const { personName, homeZone } = useDirectory();
  const leave = useLeaveGuard(false);
  const list = useResource(batches);
  const wanted = route.params?.batchId;
  const batch = list.data?.find(({ id }) => !wanted || id === wanted);
  const preview = useResource(undoPreview, batch?.id ?? null);
  const { deletes = 0, reverts = 0, restores = 0, version = '' } = preview.data ?? {};

  const undo = useAction(
    async (seen: Pick<Batch, 'id' | 'kind'> & { version: string }, key) => {
      await undoBatch(seen.id, seen.version, key);
      toast.success(t(`terms.undo.${seen.kind}.done`));
      leave();
    },
    { inline: true },
  );

  const options = (list.data ?? []).map((each) => ({
    ...looks[each.kind],
    value: each.id,
    label: t(`terms.undo.${each.kind}.made`, { when: momentInText(each.createdAt, homeZone, now) }),
    detail: dotted(personName(each.createdBy), period(each), ...each.gymIds.map(gymName)),
  }));

  return (
    <Page
      onRefresh={list.refresh}
      footer={
        batch && (
          <Stack gap="sm">
            <Notice kind="error" text={undo.error} />
            <SteadyButton
              variant="danger"
              subject={batch.id + version}
              label={t(`terms.undo.${batch.kind}.confirm`)}
              disabled={deletes + reverts + restores === 0}
              busy={undo.busy}
              onPress={() => undo.run({ id: batch.id, kind: batch.kind, version })}
            />
          </Stack>
        )
      }
    >
      <Loaded
        query={list}
        empty={{
          icon: 'undo',
          hue: 'grey',
          title: t('terms.undo.none'),
          text: t('terms.undo.noneHint'),
        }}
      >
        {() => (
          <SelectField
            label={t('terms.undo.which')}
            hint={options.find(({ value }) => value === batch?.id)?.detail}
            options={options}
            value={batch?.id}
            onChange={(batchId) => {
              undo.clear();
              navigation.setParams({ batchId });
            }}
          />
        )}
      </Loaded>
      {batch && (
        <Loaded query={preview} cards={1}>
          {(consequences) => <UndoConsequences preview={consequences} />}
        </Loaded>
      )}
    </Page>
  );
}
