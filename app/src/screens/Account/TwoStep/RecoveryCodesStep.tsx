import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Notice, Row, Text } from '@/components/common';
import { Explainer } from '@/components/features/account/Explainer';
import { Page } from '@/components/features/frame';
import { useCopy } from '@/hooks/common/useCopy';
import { useAction } from '@/hooks/forms/useAction';
import { useJustShown } from '@/hooks/forms/useJustShown';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { shareTextFile } from '@/services/shareFile';
import { confirm } from '@/store/feedback';
import { colors, radii, spacing } from '@/theme';

interface Props {
  codes: string[];
  onDone: () => void;
}

export function RecoveryCodesStep({ codes, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  const justShown = useJustShown();
  const asText = [t('twoStep.codes.fileHeading'), '', ...codes, ''].join('\n');
  const save = useAction(() => shareTextFile(t('twoStep.codes.fileName'), 'text/plain', asText), {
    worksOffline: true,
  });

  useLeaveGuard(true, () =>
    confirm({
      title: t('twoStep.codes.leaveQuestion'),
      text: t('twoStep.codes.shownOnce'),
      confirmLabel: t('twoStep.codes.saved'),
      cancelLabel: t('twoStep.codes.notYet'),
    }),
  );

  return (
    <Page footer={<Button label={t('twoStep.codes.saved')} paused={justShown} onPress={onDone} />}>
      <Notice kind="success" text={t('twoStep.on.title')} />
      <Card gap="md" animated>
        <Explainer
          icon="key"
          hue="yellow"
          title={t('twoStep.codes.title')}
          text={`${t('twoStep.codes.text')} ${t('twoStep.codes.shownOnce')}`}
        />
        <View role="list" style={styles.codes}>
          {codes.map((code) => (
            <View key={code} role="listitem" style={styles.code}>
              <Text variant="code" align="center" selectable>
                {code}
              </Text>
            </View>
          ))}
        </View>
        <Row gap="sm" wrap>
          <Button
            compact
            variant="secondary"
            icon="copy"
            label={t('common.copy')}
            onPress={() => copy(asText)}
            style={styles.half}
          />
          <Button
            compact
            variant="secondary"
            icon="download"
            label={t('common.save')}
            busy={save.busy}
            onPress={save.run}
            style={styles.half}
          />
        </Row>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
  // Two a row, or one where the text is large.
  code: { flexGrow: 1, minWidth: '50%', paddingVertical: spacing.sm },
  half: { flexGrow: 1, minWidth: '40%' },
});
