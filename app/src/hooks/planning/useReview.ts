import type { ImportChoices, SavedImport, TimetablePreview } from '@inhopp/contract/timetable';
import { useRef, useState } from 'react';
import { useAction } from '@/hooks/forms/useAction';
import { isRefusal } from '@/store/failures';

interface Calls {
  preview: (choices: ImportChoices) => Promise<TimetablePreview>;
  save: (choices: ImportChoices, idempotencyKey: string) => Promise<SavedImport>;
}

interface Shown {
  choices: ImportChoices;
  preview?: TimetablePreview;
  result?: SavedImport;
}

export interface Review extends Shown {
  busy: boolean;
  error: string | undefined;
  show: (shown: Shown) => void;
  choose: (change: ImportChoices) => void;
  /** A choice that changes the rows, which are then fetched again. */
  revise: (change: ImportChoices) => void;
  save: () => void;
}

/** The last look at an import or a copy. What is saved is what was shown, or nothing. */
export function useReview(calls: Calls | undefined): Review {
  const [shown, setShown] = useState<Shown>({ choices: {} });
  const latest = useRef(shown.choices);

  /** Choices that are made while it waits are fetched too. */
  async function refresh(): Promise<void> {
    const choices = latest.current;
    const preview = await calls?.preview(choices);
    if (choices !== latest.current) return refresh();
    setShown({ choices, preview });
  }

  const revising = useAction(refresh, { inline: true });
  const saving = useAction(
    async (choices: ImportChoices, idempotencyKey) => {
      try {
        setShown({ ...shown, result: await calls?.save(choices, idempotencyKey) });
      } catch (error) {
        if (isRefusal(error, 'review_outdated')) await refresh();
        throw error;
      }
    },
    { inline: true },
  );

  function show(next: Shown): void {
    if (saving.busy) return;
    revising.clear();
    saving.clear();
    latest.current = next.choices;
    setShown(next);
  }

  const choose = (change: ImportChoices): void =>
    show({ ...shown, choices: { ...latest.current, ...change } });

  return {
    ...shown,
    busy: revising.busy || saving.busy,
    error: saving.error ?? revising.error,
    show,
    choose,
    revise(change) {
      choose(change);
      if (!saving.busy) void revising.run();
    },
    save: () => void saving.run({ ...shown.choices, version: shown.preview?.version }),
  };
}
