import { getDocumentAsync } from 'expo-document-picker';
import { multipartOf } from './localFile';
import { pickDocument } from './pickDocument';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file is sent from its address, with the type that Android insists on', async () => {
  const picked = { uri: 'file:///cache/1.csv', name: 'Våren.csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [picked] });
  const append = jest.spyOn(FormData.prototype, 'append');

  await multipartOf(await pickDocument(['text/csv']), { weeks: 20 });

  expect(append.mock.calls).toEqual([
    ['weeks', '20'],
    ['file', { ...picked, type: 'application/octet-stream' }],
  ]);
});

test('backing out of the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument(['text/csv'])).toBeUndefined();
});
