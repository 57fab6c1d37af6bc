import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Caption, SearchField, Text } from '@/components/common';
import { useScrollReset } from '@/hooks/plans/useScrollReset';
import type { OwnPlan } from '@/store/plans';
import { passesFilter } from '@/store/plans/filter';
import { spacing } from '@/theme';
import { minutesBetween } from '@/utils/days';
import { PlanChoice } from './PlanChoice';

interface Props {
  session: Session;
  plans: OwnPlan[];
  value: string | null;
  onChange: (planId: string) => void;
}

const searchThreshold = 8;

export const needsSearch = (plans: OwnPlan[] = []): boolean => plans.length >= searchThreshold;

/** My plans, with those of the session's concept first. */
export function PlanChoices({ session, plans, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const filter = { conceptId: null, text };
  const list = useScrollReset(filter);
  const found = plans.filter((plan) => passesFilter(plan, filter));
  const fitting = found.filter(({ conceptId }) => conceptId === session.conceptId);
  const others = found.filter(({ conceptId }) => conceptId !== session.conceptId);

  return (
    <>
      {needsSearch(plans) && (
        <SearchField label={t('plans.search')} value={text} onChangeText={setText} />
      )}
      <FlatList
        ref={list}
        role="radiogroup"
        aria-label={t('plans.bank.mine')}
        data={[...fitting, ...others]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.choices}
        ListEmptyComponent={<Caption>{t('common.noMatches')}</Caption>}
        renderItem={({ item }) => (
          <>
            {item === others[0] && (
              <Text variant="label" tone="muted" style={styles.others}>
                {t('plans.picker.otherConcepts')}
              </Text>
            )}
            <PlanChoice
              plan={item}
              sessionMinutes={minutesBetween(session.start, session.end)}
              checked={item.id === value}
              onPress={() => onChange(item.id)}
            />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.list },
  others: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
