import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Icon, Pill, Row, Tappable, Text } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useMe } from '@/store/signIn';
import { dotted } from '@/utils/dotted';
import { isCancelled } from '@/utils/sessionRules';
import { styles } from './styles';

interface Props {
  session: Session;
  roomy: boolean;
}

const maxLines = 3;

export const BoardCard = memo(function BoardCard({ session, roomy }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenSession();
  const { personName } = useDirectory();
  const { concept, hours } = useSessionWords()(session);
  const { coachId, room, status } = session;
  const mine = coachId === useMe().id;
  const cancelled = isCancelled(session);
  const tone = cancelled ? 'muted' : concept.color;

  return (
    <Tappable
      onPress={() => open(session)}
      style={[
        styles.card,
        !roomy && styles.narrowCard,
        status === 'unstaffed' && styles.unstaffed,
        cancelled && styles.cancelled,
      ]}
    >
      <Caption numberOfLines={maxLines}>{roomy ? dotted(hours, room) : hours}</Caption>
      <Row gap="xs">
        {/* A narrow card needs its whole width for the name, which takes the icon's colour. */}
        {roomy && <Icon name={concept.icon} size="sm" tone={tone} />}
        <Text
          grow
          bold
          numberOfLines={maxLines}
          variant={roomy ? 'strong' : 'caption'}
          tone={roomy && !cancelled ? 'default' : tone}
          style={cancelled && styles.struck}
        >
          {concept.name}
        </Text>
      </Row>
      {!roomy && <Caption numberOfLines={maxLines}>{room}</Caption>}
      <Row gap="none" wrap style={styles.staffing}>
        {!!coachId && !cancelled && (
          <Text
            variant="caption"
            bold={mine}
            tone={mine ? 'blue' : 'default'}
            numberOfLines={maxLines}
            style={styles.coach}
          >
            {mine ? t('common.you') : personName(coachId)}
          </Text>
        )}
        {status === 'swap_requested' ? (
          <Pill hue="orange" label={t('planning.swap')} />
        ) : (
          <StatusPill status={status} />
        )}
      </Row>
    </Tappable>
  );
});
