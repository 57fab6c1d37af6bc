import type { ImportChoices, ImportTotals, TimetablePreview } from '@inhopp/contract/timetable';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TimetableUpload } from '@/api/services/timetable';
import { useAction } from '@/hooks/forms/useAction';
import { t } from '@/i18n';
import { onFileDropped } from '@/services/droppedFile';
import type { LocalFile } from '@/services/localFile';
import { isRefusal } from '@/store/failures';
import { holdTimetable, pickTimetable, previewTimetable, saveTimetable } from '@/store/timetable';
import { choicesUpTo, isBefore, stepAfter, stepsFor, type ImportStep } from '@/utils/importSteps';

interface Progress {
  step: ImportStep;
  choices: ImportChoices;
  file?: LocalFile;
  preview?: TimetablePreview;
  result?: ImportTotals;
}

export interface TimetableImport extends Progress {
  busy: boolean;
  error: string | undefined;
  choose: (change: ImportChoices) => void;
  /** A choice in the review that changes the rows, which are then fetched again. */
  revise: (change: ImportChoices) => void;
  pickFile: () => void;
  /** Goes on to the next step, and from the last one saves. */
  proceed: () => void;
  back: () => void;
  restart: () => void;
}

export function useTimetableImport(gymId: string): TimetableImport {
  const [progress, setProgress] = useState<Progress>({ step: 'file', choices: {} });
  const { step, choices, file, preview } = progress;

  async function review(from: ImportStep, upload: TimetableUpload): Promise<void> {
    const held = upload.file === file ? file : await holdTimetable(upload.file);
    const read = await previewTimetable({
      gymId,
      file: held,
      choices: choicesUpTo(from, upload.choices),
    });
    const next = stepAfter(from, preview, read);
    setProgress({ step: next, choices: upload.choices, file: held, preview: read });
  }

  async function save(upload: TimetableUpload, idempotencyKey: string): Promise<void> {
    try {
      setProgress({ ...progress, result: await saveTimetable(upload, idempotencyKey) });
    } catch (error) {
      // Someone has changed the schedule since the preview.
      if (isRefusal(error, 'overlap')) await review('review', upload);
      throw error;
    }
  }

  const action = useAction(
    (
      { from, saves, ...upload }: TimetableUpload & { from: ImportStep; saves?: boolean },
      idempotencyKey,
    ) => (saves ? save(upload, idempotencyKey) : review(from, upload)),
    { inline: true },
  );

  function show(next: Progress): void {
    if (action.busy) return;
    action.clear();
    setProgress(next);
  }

  // The term and the picked names suit the next file too. The rest is about this one.
  const lasting = { term: choices.term, names: choices.names };

  async function open(picked: LocalFile | undefined): Promise<void> {
    if (picked) await action.run({ from: 'file', gymId, file: picked, choices: lasting });
  }

  const takesDrops = useIsFocused() && !progress.result;
  useEffect(() => (takesDrops ? onFileDropped(open) : undefined));

  return {
    ...progress,
    busy: action.busy,
    error: isRefusal(action.failure, 'overlap') ? t('timetable.review.newClash') : action.error,
    choose: (change) => show({ ...progress, choices: { ...choices, ...change } }),
    revise: (change) =>
      file && action.run({ from: step, gymId, file, choices: { ...choices, ...change } }),
    pickFile: () => pickTimetable().then(open),
    proceed: () =>
      file && action.run({ from: step, saves: step === 'review', gymId, file, choices }),
    back() {
      const earlier = preview && stepsFor(preview).filter((other) => isBefore(other, step));
      show({ ...progress, step: earlier?.pop() ?? 'file' });
    },
    restart: () => show({ step: 'file', choices: lasting }),
  };
}
