import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderOnPhone } from '../../../test/phone';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Opens the field, picks the date in the platform's picker, and returns the picker's settings. */
function pick(name, date, done = 'Done') {
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    open.mockImplementation((settings) => settings.onValueChange({}, date));
    press(name);
    return open.mock.lastCall[0];
  }

  press(name);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  const settings = picker.props;
  fireEvent(picker, 'valueChange', {}, date);
  press(done);
  return settings;
}

test('a date field gives the picked day, also for a moment just before midnight', async () => {
  const onChange = jest.fn();
  await renderOnPhone(
    <DateField label="Date" value="2021-01-12" min="2021-01-07" onChange={onChange} />,
  );

  const settings = pick('Date: Tuesday 12 January 2021', new Date(2021, 2, 28, 23, 59));

  expect(settings).toMatchObject({
    mode: 'date',
    value: new Date(2021, 0, 12, 12),
    minimumDate: new Date(2021, 0, 7, 12),
  });
  expect(onChange.mock.calls).toEqual([['2021-03-28']]);
});

test('a time field uses the 24-hour clock', async () => {
  const onChange = jest.fn();
  await renderOnPhone(<TimeField label="Start" value="02:30" onChange={onChange} />, 'sv');

  const settings = pick('Start: 02:30', new Date(2024, 0, 10, 18, 5), 'Klar');

  expect(settings).toMatchObject(
    Platform.select({ ios: { locale: 'sv-SE' }, android: { is24Hour: true } }),
  );
  expect([settings.value.getHours(), settings.value.getMinutes()]).toEqual([2, 30]);
  expect(onChange.mock.calls).toEqual([['18:05']]);
});

if (Platform.OS === 'ios') {
  test('closing the picker keeps the old value', async () => {
    const onChange = jest.fn();
    await renderOnPhone(<TimeField label="Start" value="" onChange={onChange} />);

    pick('Start: Choose', new Date(2024, 0, 10, 18, 5), 'Close');

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });
}
