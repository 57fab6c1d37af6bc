import type { Unsettled } from '@inhopp/contract/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/common';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOnline } from '@/hooks/common/useOnline';
import { useSettling } from './useSettling';

type Props = Unsettled['rows'][number] & { onChoose: () => void };

export function SettleChoices({ session, formerCoachId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { personName } = useDirectory();
  const led = useSettling(session.id);
  const cancelled = useSettling(session.id);
  const answer = { compact: true, wide: true, subject: session.id, style: styles.choice };

  return (
    <Row gap="sm" align="start" wrap>
      {formerCoachId && (
        <SteadyButton
          {...answer}
          style={styles.suggestion}
          label={t('hours.ledIt', { name: personName(formerCoachId) })}
          busy={led.busy}
          disabled={cancelled.busy}
          onPress={() => led.run(formerCoachId)}
        />
      )}
      <Button
        compact
        variant={formerCoachId ? 'secondary' : 'blue'}
        label={t(formerCoachId ? 'hours.settle.someoneElse' : 'hours.settle.choose')}
        disabled={!online || led.busy || cancelled.busy}
        onPress={onChoose}
        style={styles.choice}
      />
      <SteadyButton
        {...answer}
        variant="secondary"
        label={t('hours.settle.cancelled')}
        busy={cancelled.busy}
        disabled={led.busy}
        onPress={() => cancelled.run(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestion: { width: '100%' },
  choice: { flexGrow: 1, maxWidth: '100%' },
});
