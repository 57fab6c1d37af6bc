import { setupSchema } from '@inhopp/contract/auth';
import { line } from '@inhopp/contract/fields';
import { limits } from '@inhopp/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Stack, Text, TextLink, Title } from '@/components/common';
import { useForm } from '@/hooks/forms/useForm';
import { useJustShown } from '@/hooks/forms/useJustShown';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { useLanguage } from '@/hooks/time/useDateWords';
import { setUpChain } from '@/store/setup';
import { deviceTimeZone } from '@/utils/timeZones';
import { ConceptStarter, namesOf, type FirstConcepts } from './ConceptStarter';
import { AdminFields, GymFields } from './SetupFields';

const steps = ['gym', 'concepts', 'admin'] as const;

// A gym on its own gives its name to the chain.
const gymStepSchema = setupSchema
  .pick({ gymName: true, timezone: true })
  .extend({ chainName: line(0, limits.name) });
const adminStepSchema = setupSchema.pick({ name: true, email: true, password: true });

export function SetupSteps({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [position, setPosition] = useState(0);
  const step = steps[position] ?? 'gym';
  const justShown = useJustShown(step);
  const goOn = async (): Promise<void> => setPosition(position + 1);
  const stepBack = position > 0 ? () => setPosition(position - 1) : undefined;
  useBackButton(stepBack);

  const gym = useForm({
    schema: gymStepSchema,
    initial: { gymName: '', chainName: '', timezone: deviceTimeZone() },
    onSubmit: goOn,
    worksOffline: true,
  });
  const [concepts, setConcepts] = useState<FirstConcepts>({ chosen: [], typed: '' });
  const admin = useForm({
    schema: adminStepSchema,
    initial: { name: '', email: '', password: '' },
    fieldOf: { email_taken: 'email', password_too_common: 'password' },
    onSubmit: (account) =>
      setUpChain({
        ...gym.values,
        ...account,
        chainName: gym.values.chainName.trim() || gym.values.gymName,
        concepts: namesOf(concepts),
        language,
        code,
      }),
    worksOffline: true,
  });
  useLeaveGuard(!!gym.values.gymName && !admin.busy);

  return (
    <>
      <Stack gap="xxs">
        <Text variant="label" tone="blue">
          {t('setup.step', { number: position + 1, total: steps.length })}
        </Text>
        <Title aria-live="polite">{t(`setup.${step}.title`)}</Title>
        <Text tone="muted">{t(`setup.${step}.text`)}</Text>
      </Stack>
      {step === 'gym' && <GymFields form={gym} />}
      {step === 'concepts' && <ConceptStarter value={concepts} onChange={setConcepts} />}
      {step === 'admin' && <AdminFields form={admin} />}
      <Notice kind="error" text={admin.error} />
      <Button
        label={t(step === 'admin' ? 'setup.finish' : 'common.continue')}
        busy={admin.busy}
        paused={justShown && position > 0}
        onPress={{ gym: gym.submit, concepts: goOn, admin: admin.submit }[step]}
      />
      {stepBack && (
        <Stack align="center">
          <TextLink label={t('common.back')} onPress={stepBack} />
        </Stack>
      )}
    </>
  );
}
