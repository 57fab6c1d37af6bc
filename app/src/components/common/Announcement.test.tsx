import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { t } from '@/i18n';
import { Notice, OfflineBar, Text, TextField } from '.';

const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const spoken = () => speak.mock.calls.map(([text]) => text);
beforeEach(() => speak.mockClear());

test("a field's error is spoken once, with the field's name, and its hint is not", async () => {
  const field = (value: string, error?: string) => (
    <TextField label="Name" hint="As on your badge" {...{ value, error }} onChangeText={() => {}} />
  );
  await render(field(''));
  await screen.rerender(field('', 'Fill this in'));
  await screen.rerender(field(' ', 'Fill this in'));
  expect(spoken()).toEqual(['Name: Fill this in']);
});

test('being offline is spoken once, however many screens show it', async () => {
  await render(
    <>
      <OfflineBar />
      <OfflineBar detail="Showing what was saved" />
      <Notice kind="error" text="Not saved" />
      <Notice text="For your information" />
    </>,
  );
  expect(spoken()).toEqual([t('common.offline'), 'Not saved']);
});

test('a live text is spoken when it changes', async () => {
  await render(<Text aria-live="polite">Week 2</Text>);
  await screen.rerender(<Text aria-live="polite">Week 3</Text>);
  expect(spoken()).toEqual(['Week 3']);
});
