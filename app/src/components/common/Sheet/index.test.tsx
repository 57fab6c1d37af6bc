import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { FlatList, Modal, Platform, ScrollView } from 'react-native';
import { layOut, openKeyboard, renderOnPhone, roomUnder } from '../../../../test/phone';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Sheet } from '.';

test("Android's back button and VoiceOver's escape close a sheet", async () => {
  const onClose = jest.fn();
  await renderOnPhone(<Sheet title="Swap" onClose={onClose} />);

  fireEvent(
    screen.getByText('Swap'),
    Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' }),
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a long pull down closes a sheet, and a short one does not', async () => {
  const onClose = jest.fn();
  await renderOnPhone(<Sheet title="Swap" onClose={onClose} />);
  const pull = (distance) => {
    fireEvent(screen.getByText('Swap'), 'responderGrant', { nativeEvent: { pageY: 400 } });
    fireEvent(screen.getByText('Swap'), 'responderRelease', {
      nativeEvent: { pageY: 400 + distance },
    });
  };

  pull(20);
  expect(onClose).not.toHaveBeenCalled();
  pull(150);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet's footer stays above the home bar, and then above the keyboard", async () => {
  await renderOnPhone(
    <Sheet title="Swap" onClose={jest.fn()} footer={<Button label="Ask" onPress={jest.fn()} />} />,
  );
  expect(roomUnder('Ask')).toBe(34);

  await openKeyboard(300);
  expect(roomUnder('Ask')).toBe(300);
});

test('a sheet that opens while the keyboard is up stands above it', async () => {
  function Notes() {
    const [open, setOpen] = useState(false);
    return (
      <>
        <Screen footer={<Button label="Link" onPress={() => setOpen(true)} />} />
        <Sheet visible={open} title="Link" onClose={jest.fn()} />
      </>
    );
  }
  await renderOnPhone(<Notes />);
  await openKeyboard(300);

  fireEvent.press(screen.getByRole('button', { name: 'Link' }));
  layOut();

  expect(roomUnder('Close')).toBe(300);
});

if (Platform.OS === 'ios') {
  test('a sheet presents no Modal, and its list scrolls by itself within another list', async () => {
    const sheet = (
      <Sheet title="Gym" scroll={false} onClose={jest.fn()}>
        <FlatList data={['Solna']} renderItem={({ item }) => <Text>{item}</Text>} />
      </Sheet>
    );
    await renderOnPhone(<FlatList data={[]} renderItem={null} ListHeaderComponent={sheet} />);

    expect(screen.getByText('Solna')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(2);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
}
