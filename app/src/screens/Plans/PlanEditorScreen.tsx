import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Button, IconButton } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { usePlanEditor } from '@/hooks/plans/usePlanEditor';
import type { RouteProps, StackParams } from '@/navigation/types';
import { type OwnPlan, useOwnPlans } from '@/store/plans';
import { findDraft } from '@/store/plans/keptDrafts';
import { useMe } from '@/store/signIn';
import { BlockList } from './BlockList';
import { OpenEditor } from './PlanNotice';
import { PlanTotal } from './PlanTotal';
import type { SortableHandle } from './SortableList/DragList';

type FormProps = NonNullable<StackParams['PlanEditor']> & { plans: OwnPlan[] | undefined };

function PlanForm({ id, draftId, conceptId, sessionId, scope, plans }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [myConcept = null, ...myOthers] = useMe().conceptIds;
  const list = useRef<SortableHandle>(null);
  const editor = usePlanEditor({
    id,
    draftId,
    plans,
    conceptId: conceptId ?? (myOthers.length ? null : myConcept),
    attachTo: sessionId ? { sessionId, scope } : undefined,
    onInvalid: (position) => list.current?.reveal(position),
  });
  const { editing, plan, savesAsNew, save, remove } = editor;
  const saveLabel = sessionId ? 'saveAndAttach' : 'save';

  return (
    <Page
      scroll={false}
      title={t(id ? 'plans.edit' : 'plans.newPlan')}
      offlineDetail={t('planSync.later')}
      actions={
        !!id &&
        plan &&
        !savesAsNew && (
          <>
            <IconButton
              hue="green"
              icon="play"
              label={t('lead.rehearse')}
              onPress={() => navigation.navigate('Rehearse', { id })}
            />
            <IconButton
              hue="red"
              icon="delete"
              label={t('plans.editor.delete')}
              onPress={remove.run}
            />
          </>
        )
      }
      footer={
        <>
          <PlanTotal editing={editing} />
          <Button
            label={t(`plans.editor.${savesAsNew ? 'saveAsNew' : saveLabel}`)}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }
    >
      <OpenEditor value={editor}>
        <BlockList editing={editing} listRef={list} />
      </OpenEditor>
    </Page>
  );
}

export function PlanEditorScreen({
  route: { params = {} },
}: RouteProps<'PlanEditor'>): ReactElement {
  const { t } = useTranslation();
  const { id } = params;
  const plans = useOwnPlans();
  // Once open, the form stays, also if its plan is deleted on another device.
  const [opened, setOpened] = useState(false);
  if (
    !opened &&
    (!id || findDraft(id) || plans.data?.some((plan) => plan.id === id && plan.sync !== 'deleting'))
  )
    setOpened(true);
  if (opened) return <PlanForm key={id} {...params} plans={plans.data} />;

  return (
    <Page>
      <Loaded query={plans}>
        {() => (
          <Blank
            icon="plan"
            hue="grey"
            title={t('frame.gone.title')}
            text={t('refusals.plan_deleted')}
          />
        )}
      </Loaded>
    </Page>
  );
}
