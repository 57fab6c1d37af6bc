import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockHue, colors, hues, radii, sizes } from '@/theme';
import { minuteMs, type PlanPosition } from '@/utils/stopwatch';

const dimmed = '55';

/** The plan's bar of blocks, lit as far as the class has come. The header says the same in words. */
export function Progress({
  minutes,
  position,
}: {
  minutes: number[];
  position: PlanPosition;
}): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {minutes.map((length, index) => {
        const { bright } = hues[blockHue(index)];
        const done = position.finished || index < position.index;
        return (
          <View
            key={index}
            style={[
              styles.block,
              { flexGrow: length, backgroundColor: done ? bright : bright + dimmed },
            ]}
          >
            {!done && index === position.index && (
              <View
                style={[
                  styles.lit,
                  {
                    width: `${(100 * position.intoBlock) / (length * minuteMs)}%`,
                    backgroundColor: bright,
                  },
                ]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: sizes.edge, height: sizes.bar },
  block: { flexBasis: sizes.edge, flexShrink: 1, borderRadius: radii.xs, overflow: 'hidden' },
  lit: { flex: 1, borderRightWidth: sizes.edge, borderColor: colors.inverse },
});
