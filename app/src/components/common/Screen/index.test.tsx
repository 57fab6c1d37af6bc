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

test('a screen above the tabs leaves the home bar to them', async () => {
  await renderOnPhone(<Screen title="Plan" footer={save} aboveTabs />);
  expect(roomUnder('Save')).toBe(0);
});
