import type {
  NameMatch,
  SavedStaffList,
  StaffListChoices,
  StaffListPreview,
  StaffRow,
} from '@inhopp/contract/invites';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StaffListUpload } from '@/api/services/invites';
import { useAction } from '@/hooks/forms/useAction';
import { t } from '@/i18n';
import { onFileDropped } from '@/services/droppedFile';
import type { LocalFile } from '@/services/localFile';
import { textAsFile } from '@/services/shareFile';
import { isRefusal } from '@/store/failures';
import { saveConcept } from '@/store/gyms';
import { previewStaffList, saveStaffList } from '@/store/invites';
import { holdSpreadsheet, pickSpreadsheet } from '@/store/spreadsheetFile';

interface Review {
  upload: StaffListUpload;
  preview: StaffListPreview;
}

interface Reading {
  /** A file, or pasted rows. */
  source: LocalFile | string;
  choices: StaffListChoices;
  newConcept?: string;
}

export interface StaffListFlow {
  review?: Review;
  saved?: SavedStaffList;
  busy: boolean;
  error: string | undefined;
  open: (source: LocalFile | string) => void;
  pickFile: () => void;
  choose: (change: StaffListChoices) => void;
  match: (match: NameMatch) => void;
  addConcept: (name: string) => void;
  save: () => void;
  back: () => void;
}

export const countRows = (rows: StaffRow[], wanted: StaffRow['status']): number =>
  rows.filter(({ status }) => status === wanted).length;

export function useStaffList(gymId: string, language: StaffListChoices['language']): StaffListFlow {
  const [review, setReview] = useState<Review>();
  const [saved, setSaved] = useState<SavedStaffList>();

  async function show(upload: StaffListUpload): Promise<void> {
    setReview({ upload, preview: await previewStaffList(upload) });
  }

  const reading = useAction(
    async ({ source, choices, newConcept }: Reading, key) => {
      if (newConcept) await saveConcept(undefined, { name: newConcept }, key);
      const file = await (typeof source === 'string'
        ? textAsFile(source)
        : holdSpreadsheet(source));
      await show({ file, gymId, choices });
    },
    { inline: true },
  );

  const saving = useAction(
    async ({ upload, preview }: Review, key) => {
      const choices = { ...upload.choices, language, leaveOut: countRows(preview.rows, 'problem') };
      try {
        setSaved(await saveStaffList({ ...upload, choices }, key));
      } catch (error) {
        if (isRefusal(error, 'rows_have_problems')) await show(upload);
        throw error;
      }
    },
    { inline: true },
  );

  function read(next: Reading): void {
    if (saving.busy) return;
    saving.clear();
    void reading.run(next);
  }

  // The matched names suit a corrected file too.
  const names = review?.upload.choices.names ?? [];
  const open = (source: LocalFile | string): void => read({ source, choices: { names } });

  function choose(change: StaffListChoices, newConcept?: string): void {
    if (!review) return;
    const { file, choices } = review.upload;
    read({ source: file, choices: { ...choices, ...change }, newConcept });
  }

  const takesDrops = useIsFocused() && !saved;
  useEffect(() => (takesDrops ? onFileDropped(open) : undefined));

  const busy = reading.busy || saving.busy;
  const hasChanged = isRefusal(saving.failure, 'rows_have_problems');
  return {
    review,
    saved,
    busy,
    error: reading.error ?? (hasChanged ? t('invites.review.changed') : saving.error),
    open,
    pickFile: () => pickSpreadsheet().then((file) => file && open(file)),
    choose,
    match(match) {
      const others = names.filter(({ kind, name }) => kind !== match.kind || name !== match.name);
      choose({ names: [...others, match] });
    },
    addConcept: (name) => choose({}, name),
    save() {
      reading.clear();
      if (review) void saving.run(review);
    },
    back() {
      if (busy) return;
      reading.clear();
      saving.clear();
      setReview(undefined);
    },
  };
}
