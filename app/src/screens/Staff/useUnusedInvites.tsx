import type { Coach } from '@inhopp/contract/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Stack, Text, TextLink } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useConfirmedAction } from '@/hooks/forms/useConfirmedAction';
import { canResend } from '@/store/coaches';
import { toast } from '@/store/feedback';
import { remindAll } from '@/store/invites';
import { useMe } from '@/store/signIn';
import { sizes, spacing } from '@/theme';
import { sortedByName } from '@/utils/lists';
import { SlipsSheet } from './SlipsSheet';

/**
 * `card` counts the invites that nobody has used, and offers to send them all again. `sheet` holds
 * passwords that are shown once, so draw it where a change of layout leaves it mounted.
 */
export function useUnusedInvites(coaches: Coach[]): { card?: ReactElement; sheet?: ReactElement } {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const [slipsFor, setSlipsFor] = useState<string[]>();
  const unused = coaches.filter((each) => canResend(me, each));
  const stuck = unused.filter(({ inviteState }) => inviteState && inviteState !== 'sending');
  const count = unused.filter(({ inviteState }) => inviteState !== 'sending').length;

  const reminder = useConfirmedAction(
    () => ({
      title: t('invites.remind.title', { count }),
      text: t('invites.remind.text'),
      confirmLabel: t('invites.remind.action'),
    }),
    async () => {
      const { coachIds, byMail } = await remindAll();
      if (byMail || coachIds.length === 0)
        toast.success(t('invites.remind.done', { count: coachIds.length }));
      else setSlipsFor(coachIds);
    },
  );

  const card = (
    <Card compact>
      <Row wrap gap="none" style={styles.row}>
        <Row style={styles.words}>
          <IconCircle icon="mail" hue={stuck.length > 0 ? 'red' : 'blue'} />
          <Stack gap="none" grow>
            <Text variant="strong">{t('invites.unused', { count: unused.length })}</Text>
            {stuck.length > 0 && (
              <Text variant="caption" tone="red">
                {t('invites.notArrived', { count: stuck.length })}
              </Text>
            )}
          </Stack>
        </Row>
        <Row gap="md" wrap style={styles.actions}>
          {stuck.length > 0 && (
            <TextLink
              label={t('invites.slips.make')}
              disabled={!online}
              onPress={() => setSlipsFor(sortedByName(stuck).map(({ id }) => id))}
            />
          )}
          <TextLink
            label={t('invites.remind.action')}
            disabled={!online || reminder.busy || count === 0}
            onPress={() => reminder.run()}
          />
        </Row>
      </Row>
    </Card>
  );
  return {
    card: unused.length > 0 ? card : undefined,
    sheet: slipsFor && <SlipsSheet coachIds={slipsFor} onClose={() => setSlipsFor(undefined)} />,
  };
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  actions: { marginLeft: 'auto', maxWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.field * 3.5 },
});
