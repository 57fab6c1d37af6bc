import type { GymEvent } from '@inhopp/contract/events';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import type { SessionPress } from '@/hooks/navigation/useSessionPress';
import { EventRow } from '../EventRow';
import { BoardCard, type CardFacts } from './BoardCard';
import { columnsFor, styles } from './styles';

export interface CellFacts {
  weekday: string;
  items: (CardFacts | GymEvent)[];
}

interface Shared extends SessionPress<string> {
  roomy: boolean;
}

const Cell = memo(function Cell({ weekday, items, ...shared }: CellFacts & Shared): ReactElement {
  return (
    <View {...(items.length > 0 && { role: 'group', 'aria-label': weekday })} style={styles.column}>
      {items.map((item) =>
        'slot' in item ? (
          <BoardCard key={item.slot} {...item} {...shared} />
        ) : (
          <EventRow key={item.id} event={item} compact />
        ),
      )}
    </View>
  );
}, isEqual);

const Hour = memo(function Hour({ hour }: { hour: string }): ReactElement {
  return (
    <Text aria-hidden variant="badge" tone="muted" maxFontSizeMultiplier={1} style={styles.hour}>
      {hour}
    </Text>
  );
});

interface Props extends Shared {
  hour: string;
  rows: CellFacts[][];
}

/** What starts within one hour, across the days. */
export const Band = memo(function Band({ hour, rows, ...shared }: Props): ReactElement {
  return (
    <View style={styles.band}>
      <Hour hour={hour} />
      {rows.map((cells, index) => (
        <View key={index} style={columnsFor(shared.roomy)}>
          {cells.map((cell) => (
            <Cell key={cell.weekday} {...cell} {...shared} />
          ))}
        </View>
      ))}
    </View>
  );
}, isEqual);
