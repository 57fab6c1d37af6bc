import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Tappable, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { colors, hues } from '@/theme';
import { isCancelled } from '@/utils/sessionRules';
import { styles } from './styles';

interface Props {
  day: string;
  selected: boolean;
  isToday: boolean;
  sessions: Session[];
  onPress: () => void;
}

const maxDots = 3;

export function RoundDay({ day, selected, isToday, sessions, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { concept } = useDirectory();
  const toLead = sessions.filter((session) => !isCancelled(session));
  const name = t('mySessions.dayName', { day: words.longDay(day), count: toLead.length });
  const idleTone = isToday ? 'blue' : 'default';

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={isToday ? `${t('common.today')}, ${name}` : name}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          toLead.length > 0 && styles.busy,
          isToday && styles.today,
          selected && styles.selected,
        ]}
      >
        <Text variant={isToday ? 'strong' : 'medium'} tone={selected ? 'inverse' : idleTone}>
          {Number(day.slice(8))}
        </Text>
        <Row gap="xxs" style={styles.dots}>
          {toLead.slice(0, maxDots).map(({ id, conceptId }) => (
            <View
              key={id}
              style={[
                styles.dot,
                {
                  backgroundColor: selected
                    ? colors.inverse
                    : hues[concept(conceptId).color].bright,
                },
              ]}
            />
          ))}
        </Row>
      </View>
    </Tappable>
  );
}
