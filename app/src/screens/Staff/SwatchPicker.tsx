import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Icon, IconCircle, Row, Tappable, type GlyphName } from '@/components/common';
import { circle, hues, sizes, type Hue } from '@/theme';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string; hue: Hue; icon?: GlyphName }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** A choice among round icons or, for options without an icon, plain colours. */
export function SwatchPicker<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="none" wrap>
        {options.map(({ hue, icon, ...option }) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.ring, chosen && { borderColor: hues[hue].fill }]}
            >
              {icon ? (
                <IconCircle hue={hue} icon={icon} ground={chosen ? 'solid' : 'tint'} />
              ) : (
                <View style={[styles.dot, { backgroundColor: hues[hue].bright }]}>
                  {chosen && <Icon name="check" />}
                </View>
              )}
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...circle(sizes.touch),
    borderWidth: sizes.hairline,
    borderColor: 'transparent',
  },
  dot: circle(sizes.circle.md),
});
