import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Tappable, Text } from '@/components/common';
import type { Hue } from '@/theme';
import { dotColors, styles } from './styles';

interface Props {
  day: string;
  name: string;
  selected: boolean;
  isToday: boolean;
  dots: Hue[];
  onPick: (day: string) => void;
}

export const RoundDay = memo(function RoundDay(props: Props): ReactElement {
  const { day, name, selected, isToday, dots, onPick } = props;
  const idleTone = isToday ? 'blue' : 'default';

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={name}
      onPress={() => onPick(day)}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          dots.length > 0 && styles.busy,
          isToday && styles.today,
          selected && styles.selected,
        ]}
      >
        <Text variant={isToday ? 'strong' : 'medium'} tone={selected ? 'inverse' : idleTone}>
          {Number(day.slice(8))}
        </Text>
        {dots.length > 0 && (
          <Row gap="xxs" style={styles.dots}>
            {dots.map((hue, index) => (
              <View key={index} style={[styles.dot, selected ? styles.whiteDot : dotColors[hue]]} />
            ))}
          </Row>
        )}
      </View>
    </Tappable>
  );
}, isEqual);
