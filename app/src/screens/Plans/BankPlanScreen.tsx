import type { Plan } from '@inhopp/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Pill,
  SectionTitle,
  TextLink,
  Title,
} from '@/components/common';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { PlanBlocks } from '@/components/features/plans/PlanBlocks';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useUpdatedText } from '@/hooks/plans/useUpdatedText';
import type { RouteProps } from '@/navigation/types';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { bankPlans, copyFromBank } from '@/store/plans/bank';
import { useMe } from '@/store/signIn';

function SharedPlan({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useDirectory();
  const updatedText = useUpdatedText();
  const concept = names.concept(plan.conceptId);
  const creator = names.personName(plan.ownerId);
  // They can be many, so the screen opens without waiting for them.
  const withBlocks = useDeferredValue(true, false);

  return (
    <>
      <Card gap="xxs" animated>
        <Title>{plan.title}</Title>
        <ListRow
          icon={concept.icon}
          hue={concept.color}
          title={concept.name}
          detail={plan.format}
        />
        <ListRow
          leading={<Avatar id={plan.ownerId} name={creator} size="md" />}
          title={creator}
          detail={updatedText(plan.updatedAt)}
        />
      </Card>
      <SectionTitle
        title={t('plans.bank.blocks')}
        badge={<Pill hue="blue" label={t('common.minutes', { count: plan.totalMinutes })} />}
        action={
          <TextLink
            icon="play"
            label={t('lead.rehearse')}
            onPress={() => navigation.navigate('Rehearse', { id: plan.id })}
          />
        }
      />
      {withBlocks && <PlanBlocks blocks={plan.blocks} />}
    </>
  );
}

export function BankPlanScreen({ route, navigation }: RouteProps<'BankPlan'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useResource(bankPlans, id);
  const isMine = useMe().id === query.data?.ownerId;

  const copy = useAction(async (_: void, idempotencyKey) => {
    const { id: copyId } = await copyFromBank(id, idempotencyKey);
    toast.success(t('plans.bank.copied'));
    if (navigation.isFocused()) navigation.replace('PlanEditor', { id: copyId });
  });

  return (
    <Page
      onRefresh={query.refresh}
      footer={
        query.data && (
          <>
            {query.data.shared && (
              <OnlineButton label={t('plans.bank.copy')} busy={copy.busy} onPress={copy.run} />
            )}
            {isMine && (
              <Button
                variant="secondary"
                label={t('plans.edit')}
                onPress={() => navigation.replace('PlanEditor', { id })}
              />
            )}
          </>
        )
      }
    >
      <Loaded query={query}>{(plan) => <SharedPlan plan={plan} />}</Loaded>
    </Page>
  );
}
