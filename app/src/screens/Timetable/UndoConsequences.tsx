import type { UndoPreview } from '@inhopp/contract/timetableBatches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardTitle, Fact, ListRow, Notice, Pill } from '@/components/common';
import { Paged } from '@/components/features/review/Paged';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { dotted } from '@/utils/dotted';

const counted = [
  { name: 'deletes', icon: 'delete', hue: 'red' },
  { name: 'reverts', icon: 'edit', hue: 'purple' },
  { name: 'restores', icon: 'add', hue: 'green' },
  { name: 'unstaffed', icon: 'user-remove', hue: 'red' },
  { name: 'started', icon: 'history', hue: 'yellow' },
  { name: 'superseded', icon: 'lock', hue: 'grey' },
] as const;

const hues = { taken: 'green', asked: 'orange', changed: 'purple', plan: 'blue' } as const;

interface TouchedProps extends Pick<UndoPreview, 'touched'> {
  fate: 'lost' | 'kept';
}

function Touched({ fate, touched }: TouchedProps): ReactElement | null {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const wordsOf = useSessionWords();
  if (touched.length === 0) return null;

  return (
    <>
      <Notice
        kind={fate === 'lost' ? 'warning' : 'neutral'}
        title={t('terms.undo.touched', { count: touched.length })}
        text={t(`terms.undo.${fate}`)}
      />
      <Paged items={touched}>
        {({ session, how }) => {
          const { concept, when, place } = wordsOf(session);
          return (
            <ListRow
              bold
              icon={concept.icon}
              hue={concept.color}
              title={dotted(concept.name, when)}
              detail={dotted(place, session.coachId && personName(session.coachId))}
              trailing={<Pill hue={hues[how]} label={t(`terms.undo.how.${how}`)} />}
            />
          );
        }}
      </Paged>
    </>
  );
}

export function UndoConsequences({ preview }: { preview: UndoPreview }): ReactElement {
  const { t } = useTranslation();
  const { concept } = useDirectory();
  const { touched, conceptIds } = preview;

  return (
    <>
      <Card animated>
        <CardTitle
          icon="undo"
          hue="orange"
          title={t('terms.undo.what')}
          detail={t('terms.undo.told')}
        />
        {counted
          .filter(({ name }) => preview[name] > 0)
          .map(({ name, ...look }) => (
            <Fact
              key={name}
              {...look}
              size="sm"
              text={t(`terms.undo.${name}`, { count: preview[name] })}
            />
          ))}
        {conceptIds.length > 0 && (
          <Fact
            icon="delete"
            hue="red"
            size="sm"
            text={t('terms.undo.concepts', {
              count: conceptIds.length,
              names: conceptIds.map((id) => concept(id).name).join(', '),
            })}
          />
        )}
        {touched.length === 0 && (
          <Fact icon="check" hue="green" size="sm" text={t('terms.undo.untouched')} />
        )}
      </Card>
      <Touched fate="lost" touched={touched.filter(({ lost }) => lost)} />
      <Touched fate="kept" touched={touched.filter(({ lost }) => !lost)} />
    </>
  );
}
