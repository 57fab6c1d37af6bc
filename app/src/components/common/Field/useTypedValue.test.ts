import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { readTime } from '../TimeField/times';
import { useTypedValue } from './useTypedValue';

function typeTime(text) {
  const { result } = renderHook(() => {
    const [value, setValue] = useState('18:00');
    return { value, setValue, ...useTypedValue(value, setValue, readTime) };
  });
  act(() => result.current.input.onFocus());
  act(() => result.current.input.onChangeText(text));
  return result;
}

test('the form has the value at once, and the text is tidied when the field is left', () => {
  const field = typeTime('630');
  expect(field.current).toMatchObject({ value: '06:30', input: { value: '630' } });

  act(() => field.current.input.onBlur());
  expect(field.current.input.value).toBe('06:30');
});

test('unreadable text stays in view and empties the value, until the form sets another', () => {
  const field = typeTime('25:99');
  act(() => field.current.input.onBlur());
  expect(field.current).toMatchObject({ value: '', unreadable: true, input: { value: '25:99' } });

  act(() => field.current.setValue('19:00'));
  expect(field.current).toMatchObject({ unreadable: false, input: { value: '19:00' } });
});
