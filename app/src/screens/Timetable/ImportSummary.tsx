import type { ImportTotals } from '@inhopp/contract/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Fact, IconCircle, Row, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';

interface Props {
  totals: ImportTotals;
  saved?: boolean;
}

const counted = [
  { name: 'changed', icon: 'edit', hue: 'purple' },
  { name: 'removed', icon: 'delete', hue: 'red' },
  { name: 'unstaffed', icon: 'user-remove', hue: 'red' },
  { name: 'existing', icon: 'check', hue: 'grey' },
  { name: 'closed', icon: 'lock', hue: 'purple' },
  { name: 'past', icon: 'history', hue: 'yellow' },
] as const;

export function ImportSummary({ totals, saved }: Props): ReactElement {
  const { t } = useTranslation();
  const { fullDate } = useDateWords();
  const { sessions, span, newConcepts } = totals;
  const headline = sessions === 0 ? 'noneNew' : saved ? 'added' : 'toAdd';

  return (
    <Card animated outline={saved ? 'green' : undefined}>
      <Row>
        <IconCircle
          size="lg"
          icon={saved ? 'check-circle' : 'planning-fill'}
          hue={saved ? 'green' : 'teal'}
        />
        <Stack gap="none" grow>
          <Text variant="title">
            {t(`timetable.summary.${span ? headline : 'nothing'}`, { count: sessions })}
          </Text>
          <Caption>{span && [...new Set([span.from, span.to])].map(fullDate).join(' – ')}</Caption>
        </Stack>
      </Row>
      {counted
        .filter(({ name }) => totals[name] > 0)
        .map(({ name, ...look }) => (
          <Fact
            key={name}
            {...look}
            size="sm"
            text={t(`timetable.summary.${name}`, { count: totals[name] })}
          />
        ))}
      {newConcepts.length > 0 && (
        <Fact
          icon="add"
          hue="green"
          size="sm"
          text={t('timetable.summary.concepts', {
            count: newConcepts.length,
            names: newConcepts.join(', '),
          })}
        />
      )}
    </Card>
  );
}
