import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { hues } from '@/theme';
import { Button } from './Button';
import { FieldButton, type FieldButtonLook } from './FieldButton';
import { Sheet } from './Sheet';

interface Props extends FieldButtonLook {
  mode: 'date' | 'time';
  text: string;
  /** Where the picker opens. */
  start: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
}

const monday = 1;

/** A field that opens the phone's own picker: a dialog on Android, and in a sheet on iOS. */
export function SystemPicker({
  mode,
  start,
  minimumDate,
  maximumDate,
  onPick,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const picker = { mode, minimumDate, maximumDate };

  function open(): void {
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      firstDayOfWeek: monday,
      // The dialog otherwise speaks the phone's language, which need not be the user's.
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, picked) => onPick(picked),
    });
  }

  function accept(picked: Date): void {
    setDraft(undefined);
    onPick(picked);
  }

  return (
    <>
      <FieldButton {...field} onPress={open} />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            {...picker}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={t('common.locale')}
            themeVariant="light"
            accentColor={hues.blue.fill}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
