import type { CalendarLink } from '@inhopp/contract/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Button,
  Caption,
  Card,
  ListCard,
  Notice,
  SectionTitle,
  Segments,
  Steps,
  Text,
} from '@/components/common';
import { CopyRow } from '@/components/features/account/CopyRow';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useCopy } from '@/hooks/common/useCopy';
import { useAction } from '@/hooks/forms/useAction';
import { endCalendarLink } from '@/store/calendarLinks';
import { confirm, toast } from '@/store/feedback';

const apps = ['apple', 'google', 'outlook'] as const;

export function LinkDetails({ link: { url, gymId } }: { link: CalendarLink }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'calendar' });
  const copy = useCopy();
  const [app, setApp] = useState<(typeof apps)[number]>('apple');
  const steps = Object.values(t(`${app}.steps`, { returnObjects: true }));
  const end = useAction(async () => {
    await endCalendarLink(gymId);
    toast.success(t('end.done'));
  });

  async function askToEnd(): Promise<void> {
    const question = { title: t('end.title'), text: t('end.text'), confirmLabel: t('end.action') };
    if (await confirm({ ...question, danger: true })) await end.run();
  }

  function subscribe(): void {
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => toast.error(t('apple.noApp')));
  }

  return (
    <>
      <Card animated gap="sm">
        <CopyRow label={t('link')} value={url}>
          <Text variant="caption" numberOfLines={1} selectable grow>
            {url}
          </Text>
        </CopyRow>
        <Caption>{t(gymId ? 'gym.secret' : 'mine.secret')}</Caption>
      </Card>
      <SectionTitle title={t('how')} />
      <Card animated>
        <Segments
          label={t('how')}
          options={apps.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={app}
          onChange={setApp}
        />
        <Steps steps={steps.map((text) => ({ text }))} />
        {app === 'apple' ? (
          <Button icon="external" label={t('apple.open')} onPress={subscribe} />
        ) : (
          <Button icon="copy" label={t('copy')} onPress={() => copy(url)} />
        )}
      </Card>
      <Notice icon="clock" text={t('pace')} />
      <ListCard>
        <OnlineRow
          icon="forbid"
          hue="red"
          tone="red"
          title={t('end.action')}
          chevron={false}
          busy={end.busy}
          onPress={askToEnd}
        />
      </ListCard>
    </>
  );
}
