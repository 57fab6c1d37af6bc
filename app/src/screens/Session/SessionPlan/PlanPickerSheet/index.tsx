import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Caption, Notice, Row, Sheet, TextLink, ToggleRow } from '@/components/common';
import { Loaded, OnlineButton } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { type Attachment, attachPlan, useOwnPlans } from '@/store/plans';
import { spacing } from '@/theme';
import { needsSearch, PlanChoices } from './PlanChoices';

interface Props {
  session: Session;
  /** The plan that the session shows, which may wait to sync. */
  attachedId: string | null;
  onClose: () => void;
}

/** Attaches, replaces or removes the plan of a session that I lead. */
export function PlanPickerSheet({ session, attachedId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gym = useDirectory().gym(session.gymId);
  const query = useOwnPlans();
  const plans = {
    ...query,
    data: query.data?.filter(({ sync }) => sync !== 'deleting' && sync !== 'deletedElsewhere'),
  };
  const [planId, setPlanId] = useState(attachedId);
  const [following, setFollowing] = useState(false);
  const hasNone = plans.data?.length === 0;
  const target: Attachment = { sessionId: session.id, scope: following ? 'following' : 'one' };

  const attach = useAction(
    async (id: string | null) => {
      const { keptText } = await attachPlan(id, target);
      const done = t(id ? 'planSync.attached' : 'plans.picker.removed');
      toast.success(keptText ?? done, { title: keptText && done });
      onClose();
    },
    { inline: true },
  );

  function writeNewPlan(): void {
    onClose();
    navigation.navigate('PlanEditor', { ...target, conceptId: session.conceptId });
  }

  return (
    <Sheet
      icon="plan"
      hue="orange"
      title={t(attachedId ? 'plans.picker.replaceTitle' : 'plans.picker.attachTitle')}
      scroll={false}
      tall={needsSearch(plans.data)}
      onClose={onClose}
      footer={
        <>
          {!!session.seriesId && (
            <ToggleRow
              title={t('plans.picker.following')}
              detail={t('plans.picker.followingDetail')}
              value={following}
              onChange={setFollowing}
            />
          )}
          <Caption>{t('plans.picker.readable', { gym: gym.name })}</Caption>
          <Notice kind="error" text={attach.error} />
          {hasNone ? (
            <Button icon="add" label={t('plans.newPlan')} onPress={writeNewPlan} />
          ) : (
            <OnlineButton
              label={t('plans.picker.attach')}
              busy={attach.busy}
              disabled={!plans.data?.some(({ id }) => id === planId)}
              onPress={() => attach.run(planId)}
            />
          )}
          <Row wrap justify="center" gap="none" style={styles.links}>
            {!hasNone && <TextLink icon="add" label={t('plans.newPlan')} onPress={writeNewPlan} />}
            {!!attachedId && (
              <TextLink
                hue="red"
                label={t('plans.picker.remove')}
                disabled={attach.busy}
                onPress={() => attach.run(null)}
              />
            )}
          </Row>
        </>
      }
    >
      <Loaded
        query={plans}
        spinner
        empty={{
          icon: 'plan',
          hue: 'orange',
          title: t('plans.none.title'),
          text: t('plans.none.text'),
        }}
      >
        {(own) => <PlanChoices session={session} plans={own} value={planId} onChange={setPlanId} />}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.lg },
});
