import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDateWords } from '@/hooks/time/useDateWords';
import { colors, radii } from '@/theme';
import { deviceDay } from '@/utils/days';
import { Field, fieldBox } from '../Field';
import { useTypedValue } from '../Field/useTypedValue';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles as textField } from '../TextField/styles';
import { readDay, type DateFieldProps } from './days';
import { MonthGrid } from './MonthGrid';

/**
 * A browser's date input speaks the browser's language and not the app's. So a press opens a
 * calendar of our own, and the keyboard reaches a text input that lies under the spelled-out day.
 */
export function DateField({
  value,
  onChange,
  min,
  max,
  icon = 'calendar',
  hue = 'blue',
  placeholder,
  disabled,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const [open, setOpen] = useState(false);
  const { input, typing, unreadable } = useTypedValue(value, onChange, readDay);
  const error = unreadable ? t('common.badDate') : field.error;
  const showsInput = typing || unreadable;

  function pick(day: string): void {
    setOpen(false);
    onChange(day);
  }

  return (
    <Field {...field} error={error}>
      <View style={fieldBox({ focused: typing, invalid: !!error, disabled })}>
        <Icon name={icon} tone={hue} />
        <View style={styles.value}>
          <Text
            aria-hidden
            variant="input"
            tone={value ? 'default' : 'muted'}
            style={showsInput && styles.unseen}
          >
            {(value && words.fullDay(value, deviceDay())) || placeholder || t('common.choose')}
          </Text>
          <TextInput
            {...input}
            aria-label={field.label}
            aria-invalid={!!error}
            editable={!disabled}
            placeholder={t('common.datePattern')}
            placeholderTextColor={colors.muted}
            style={[textField.input, styles.cover, !showsInput && styles.unseen]}
          />
        </View>
        <Tappable
          aria-label={t('common.pickDay')}
          disabled={disabled}
          onPress={() => setOpen(true)}
          style={[styles.cover, styles.rounded]}
        />
      </View>
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <MonthGrid value={value} min={min} max={max} onPick={pick} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  cover: { ...StyleSheet.absoluteFill, width: '100%' },
  rounded: { borderRadius: radii.md },
  unseen: { opacity: 0 },
});
