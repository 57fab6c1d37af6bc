import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import { monthTheme, styles } from './styles';

type DrawDay = (day: string) => ReactNode;

// The library draws a day again only when its own props change. A context reaches it anyway.
const DayDrawer = createContext<DrawDay>(() => null);

function Day({ date }: { date?: DateData }): ReactNode {
  return date && use(DayDrawer)(date.dateString);
}

const NoHeader = (): null => null;

export function MonthDays({ month, drawDay }: { month: string; drawDay: DrawDay }): ReactElement {
  return (
    <DayDrawer value={drawDay}>
      <Calendar
        // Turning the same calendar would announce the month in English.
        key={month}
        current={month}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={Day}
        theme={monthTheme}
        style={styles.month}
      />
    </DayDrawer>
  );
}
