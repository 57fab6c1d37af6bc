import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { openKeyboard, renderOnPhone, roomUnder } from '../../../../test/phone';
import { Button } from '../Button';
import { Screen } from '.';

const save = <Button label="Save" onPress={jest.fn()} />;

test('the main action stays above the home bar, and then above the keyboard', async () => {
  await renderOnPhone(<Screen title="Plan" footer={save} />);
  expect(roomUnder('Save')).toBe(34);

  await openKeyboard(300);
  expect(roomUnder('Save')).toBe(300);
});

test('a screen above the tabs leaves the home bar to them, unless they are at the side', async () => {
  await renderOnPhone(<Screen title="Plan" footer={save} aboveTabs />);
  expect(roomUnder('Save')).toBe(0);

  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: 1180 } }));
  expect(roomUnder('Save')).toBe(34);
  act(() => Dimensions.set({ window }));
});

test('a field is scrolled into view when the keyboard covers it, and not otherwise', async () => {
  await renderOnPhone(<Screen title="Event" />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scroller.instance;
  const resize = (height) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  const target = { measureLayout: (_, measured) => measured(0, 500, 300, 100) };

  resize(700);
  fireEvent(scroller, 'focus', { target, stopPropagation() {} });
  expect(scrollTo).not.toHaveBeenCalled();

  resize(400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 248 }]]);

  fireEvent(scroller, 'blur', { target });
  resize(300);
  expect(scrollTo).toHaveBeenCalledTimes(1);
});
