import { limits } from '@inhopp/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Caption, Notice, Row, Sheet, Stack, Text, TextLink } from '@/components/common';
import { Meter } from '@/components/common/Meter';
import { Paged } from '@/components/features/review/Paged';
import { useCopy } from '@/hooks/common/useCopy';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useSlips } from '@/hooks/staff/useSlips';
import { confirm } from '@/store/feedback';
import { serverAddress } from '@/store/server';
import { sizes, spacing } from '@/theme';
import { printSlips } from './printSlips';

interface Props {
  coachIds: string[];
  onClose: () => void;
}

/** Makes the coaches' temporary passwords as it opens. They are gone once it closes. */
export function SlipsSheet({ coachIds, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { chainName } = useDirectory();
  const { slips, answered, error, retry } = useSlips(coachIds);
  const [passedOn, setPassedOn] = useState(0);
  const copy = useCopy();
  const total = coachIds.length;
  const isMaking = answered < total && !error;
  const wouldLose = isMaking || passedOn < slips.length;

  const printing = useAction(
    () => printSlips(slips, chainName).then(() => setPassedOn(slips.length)),
    { worksOffline: true },
  );

  function copyAll(): void {
    const address = serverAddress();
    const messages = slips.map(({ language: lng, email, temporaryPassword: password }) =>
      t('coaches.signInMessage', { lng, email, password, address }),
    );
    copy(messages.join('\n\n'));
    setPassedOn(slips.length);
  }

  const ask = (): Promise<boolean> =>
    confirm({
      title: t('invites.slips.leave.title'),
      text: t('invites.slips.leave.text'),
      confirmLabel: t('invites.slips.leave.confirm'),
      danger: true,
    });
  useLeaveGuard(wouldLose, ask);

  async function close(): Promise<void> {
    if (!wouldLose || (await ask())) onClose();
  }

  return (
    <Sheet
      icon="key"
      hue="blue"
      title={t('invites.slips.title')}
      subtitle={t('invites.slips.once', { days: limits.temporaryPasswordDays })}
      onClose={close}
      footer={
        <>
          <Notice kind="error" text={error} action={{ label: t('common.retry'), onPress: retry }} />
          <Button
            icon="print"
            label={t('invites.slips.print', { count: isMaking ? total : slips.length })}
            disabled={isMaking || slips.length === 0}
            busy={printing.busy}
            onPress={() => printing.run()}
          />
          <Button variant="secondary" label={t('common.done')} onPress={close} />
        </>
      }
    >
      <Text>{t('invites.slips.text')}</Text>
      {answered < total && (
        <Meter
          label={t('invites.slips.making', { done: answered, total })}
          done={answered}
          total={total}
        />
      )}
      {slips.length < answered && (
        <Notice text={t('invites.slips.notNeeded', { count: answered - slips.length })} />
      )}
      {!isMaking && slips.length > 0 && (
        <>
          <TextLink icon="copy" label={t('invites.slips.copy')} onPress={copyAll} />
          <Paged items={slips}>
            {({ name, email, temporaryPassword }) => (
              <Row wrap gap="xs" style={styles.slip}>
                <Stack gap="none" style={styles.person}>
                  <Text variant="strong">{name}</Text>
                  <Caption>{email}</Caption>
                </Stack>
                <Text variant="strong" tone="blue" selectable>
                  {temporaryPassword}
                </Text>
              </Row>
            )}
          </Paged>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slip: { paddingVertical: spacing.sm },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.field * 4 },
});
