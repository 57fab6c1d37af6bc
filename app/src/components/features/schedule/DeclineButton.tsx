import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Tappable, Text } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { useStillness } from '@/hooks/layout/useStillness';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { openings } from '@/store/openings';
import { setDeclined } from '@/store/swaps';
import { radii, sizes } from '@/theme';

interface Props {
  sessionIds: string[];
  /** A no ends a trade, and so cannot be taken back. */
  isTrade?: boolean;
  compact?: boolean;
  /** Text alone, for a row that has no room for a second button. */
  plain?: boolean;
  /** What it is about, where a list has several. */
  subject?: string;
  /** Runs after each attempt. */
  onSettled?: () => void;
}

/** Says that I can't make it or, once I have, takes that back. Its Take says why it is disabled. */
export function DeclineButton({
  sessionIds,
  isTrade,
  compact,
  plain,
  subject,
  onSettled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const view = useRef<View>(null);
  const declined = !!useResource(openings).data?.some(
    (row) => row.declined && row.id === sessionIds[0],
  );
  const { still, isStillNow } = useStillness(view, [declined, isTrade, ...sessionIds].join());

  const takeBack = useAction(async (ids: string[]) => {
    await setDeclined(ids, false).finally(onSettled);
    toast.info(t('take.reconsidered', { count: ids.length }));
  });
  const decline = useAction(async (ids: string[]) => {
    await setDeclined(ids, true).finally(onSettled);
    const action = { label: t('take.undo'), onPress: () => void takeBack.run(ids) };
    if (isTrade) toast.info(t('take.tradeDeclined'));
    else toast.info(t('take.declined', { count: ids.length }), { action });
  });

  const { run, busy } = declined ? takeBack : decline;
  const label = t(declined ? 'take.reconsider' : 'take.decline');
  const control = {
    'aria-label': subject && `${label}: ${subject}`,
    onPress: () => void (isStillNow() && run(sessionIds)),
  };

  return (
    <View ref={view}>
      {plain ? (
        <Tappable
          {...control}
          aria-busy={busy}
          disabled={!online || !still || busy}
          style={styles.plain}
        >
          <Text variant="badge" align="center" tone={online && !busy ? 'blue' : 'muted'}>
            {label}
          </Text>
        </Tappable>
      ) : (
        <Button
          {...control}
          variant="secondary"
          label={label}
          compact={compact}
          busy={busy}
          paused={!still}
          disabled={!online}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: {
    minHeight: sizes.touch,
    maxWidth: 2 * sizes.button,
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
