import type { ImportChoices } from '@inhopp/contract/timetable';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TimetableUpload } from '@/api/services/timetable';
import { useAction } from '@/hooks/forms/useAction';
import { onFileDropped } from '@/services/droppedFile';
import type { LocalFile } from '@/services/localFile';
import { holdSpreadsheet, pickSpreadsheet } from '@/store/spreadsheetFile';
import { previewTimetable, saveTimetable } from '@/store/timetable';
import { choicesUpTo, isBefore, stepAfter, stepsFor, type ImportStep } from '@/utils/importSteps';
import { useReview, type Review } from './useReview';

interface TimetableImport extends Review {
  step: ImportStep;
  file: LocalFile | undefined;
  pickFile: () => void;
  /** Goes on to the next step, and from the last one saves. */
  proceed: () => void;
  back: () => void;
  restart: () => void;
}

/** A row is known by its number, which other sheets or columns would give to another row. */
const withRowsReset = (change: ImportChoices): ImportChoices =>
  change.sheets || change.columns ? { ...change, rows: undefined } : change;

export function useTimetableImport(gymId: string): TimetableImport {
  const [step, setStep] = useState<ImportStep>('file');
  const [file, setFile] = useState<LocalFile>();
  const review = useReview(
    file && {
      preview: (given) => previewTimetable({ gymId, file, choices: choicesUpTo(step, given) }),
      save: (given, key) => saveTimetable({ gymId, file, choices: choicesUpTo(step, given) }, key),
    },
  );
  const { choices, preview } = review;

  const advance = useAction(
    async ({ from, ...upload }: TimetableUpload & { from: ImportStep }) => {
      const held = upload.file === file ? file : await holdSpreadsheet(upload.file);
      const read = await previewTimetable({
        gymId,
        file: held,
        choices: choicesUpTo(from, upload.choices),
      });
      setStep(stepAfter(from, preview, read));
      setFile(held);
      review.show({ choices: upload.choices, preview: read });
    },
    { inline: true },
  );
  const busy = advance.busy || review.busy;

  const unlessAdvancing =
    (make: Review['choose']) =>
    (change: ImportChoices): void => {
      if (advance.busy) return;
      advance.clear();
      make(withRowsReset(change));
    };

  // The term and the picked names suit the next file too. The rest is about this one.
  const lasting = { term: choices.term, names: choices.names };

  async function open(picked: LocalFile | undefined): Promise<void> {
    if (picked && !busy) await advance.run({ from: 'file', gymId, file: picked, choices: lasting });
  }

  const takesDrops = useIsFocused() && !review.result;
  useEffect(() => (takesDrops ? onFileDropped(open) : undefined));

  return {
    ...review,
    step,
    file,
    busy,
    error: advance.error ?? review.error,
    choose: unlessAdvancing(review.choose),
    revise: unlessAdvancing(review.revise),
    pickFile: () => pickSpreadsheet().then(open),
    proceed:
      step === 'review'
        ? review.save
        : () => file && advance.run({ from: step, gymId, file, choices }),
    back() {
      if (busy) return;
      const earlier = preview && stepsFor(preview).filter((other) => isBefore(other, step));
      advance.clear();
      review.show({ choices, preview });
      setStep(earlier?.pop() ?? 'file');
    },
    restart() {
      setStep('file');
      setFile(undefined);
      review.show({ choices: lasting });
    },
  };
}
