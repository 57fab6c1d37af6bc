import type { Session } from '@inhopp/contract/sessions';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Divider, Sheet, Stack } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import type { Action } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { dotted } from '@/utils/dotted';

interface Props {
  title: string;
  /** Those that can be taken. */
  weeks: Session[];
  take: Action<string[]>;
  onClose: () => void;
}

export function WeeksSheet({ title, weeks, take, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const today = useToday();
  // A week that a colleague takes meanwhile keeps its row, so that no other moves under the thumb.
  const [listed] = useState(weeks);
  const [ticked, setTicked] = useState<string[]>([]);
  const openIds = listed.map(({ id }) => id).filter((id) => weeks.some((week) => week.id === id));
  const chosen = openIds.filter((id) => ticked.includes(id));
  const count = chosen.length;
  const hasAll = count > 0 && count === openIds.length;

  return (
    <Sheet
      icon="repeat"
      hue="green"
      title={t('openings.chooseWeeks')}
      subtitle={title}
      onClose={onClose}
      footer={
        <OnlineButton
          label={t('openings.takeWeeks', { count })}
          disabled={count === 0}
          busy={take.busy}
          onPress={() => take.run(chosen)}
        />
      }
    >
      <Stack gap="none">
        <ChoiceRow
          role="checkbox"
          title={t('openings.allWeeks')}
          checked={hasAll}
          onPress={() => setTicked(hasAll ? [] : openIds)}
        />
        <Divider />
        {listed.map(({ id, date, room }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={words.fullDay(date, today)}
            detail={openIds.includes(id) ? dotted(words.week(date), room) : t('openings.closed')}
            checked={chosen.includes(id)}
            disabled={!openIds.includes(id)}
            onPress={() => setTicked(xor(ticked, [id]))}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
