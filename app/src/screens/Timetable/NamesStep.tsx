import type { NameChoice } from '@inhopp/contract/timetable';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, SectionTitle } from '@/components/common';
import type { Choices } from '@/components/common/OptionSheet';
import { MatchRow } from '@/components/features/review/MatchRow';
import { Paged } from '@/components/features/review/Paged';
import { useDirectory } from '@/hooks/common/useDirectory';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { dotted } from '@/utils/dotted';
import { nameKey, type StepProps } from '@/utils/importSteps';
import { sortedByName } from '@/utils/lists';

type Options = Choices<string | null>['options'];

/** How the "none" choice looks. */
const kinds = [
  { kind: 'gym', icon: 'forbid', hue: 'grey' },
  { kind: 'concept', icon: 'add', hue: 'green' },
  { kind: 'coach', icon: 'user-remove', hue: 'red' },
] as const;

export function NamesStep({ preview, choices, onChoose }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { adminGyms, concepts, gym } = useDirectory();
  const staff = sortedByName(useResource(coaches).data ?? []);
  const picks = new Map(choices.names?.map((choice) => [nameKey(choice), choice]));

  function candidates({ kind, gymId }: NameChoice): Options {
    if (kind === 'gym') {
      return adminGyms.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: 'gym',
        hue: 'teal',
      }));
    }
    if (kind === 'concept') {
      return concepts.map(({ id, name, icon, color }) => ({
        value: id,
        label: name,
        icon,
        hue: color,
      }));
    }
    return staff
      .filter(({ active, gymIds }) => active && gymIds.some((id) => id === gymId))
      .map(({ id, name, email }) => ({
        value: id,
        label: name,
        detail: email,
        icon: 'user',
        hue: 'green',
      }));
  }

  function pick({ kind, name, gymId }: NameChoice, id: string | null): void {
    const choice = { kind, name, gymId, id };
    onChoose({ names: [...new Map(picks).set(nameKey(choice), choice).values()] });
  }

  return (
    <>
      {kinds.map(({ kind, ...look }) => {
        const names = preview.unmatched.filter((name) => name.kind === kind);
        const none = { value: null, label: t(`timetable.names.none.${kind}`), ...look };
        if (names.length === 0) return null;
        return (
          <Fragment key={kind}>
            <SectionTitle title={t(`timetable.names.${kind}`)} />
            <Paged items={names}>
              {(name) => (
                <MatchRow
                  name={name.name}
                  detail={dotted(
                    t('timetable.rows', { count: name.rows }),
                    adminGyms.length > 1 && name.gymId && gym(name.gymId).name,
                  )}
                  options={[none, ...candidates(name)]}
                  value={picks.get(nameKey(name))?.id ?? null}
                  onChange={(id) => pick(name, id)}
                />
              )}
            </Paged>
            <Caption>{t(`timetable.names.hints.${kind}`)}</Caption>
          </Fragment>
        );
      })}
    </>
  );
}
