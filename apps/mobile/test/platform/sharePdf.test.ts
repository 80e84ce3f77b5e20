import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phoneDevice } from '../../src/platform/phoneDevice';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('react-native', () => ({}));

it("shares the printed bytes under the document's name", async () => {
  const contentsByUri = new Map();
  File.mockImplementation((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      create: () => contentsByUri.set(uri, ''),
      write: (text, { encoding }) => contentsByUri.set(uri, Buffer.from(text, encoding).toString()),
    };
  });
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///print/random.pdf',
    base64: base64 ? btoa('%PDF-1.4') : undefined,
  }));

  await phoneDevice.sharePdf({ fileName: 'Statement.pdf', html: '<p>Statement</p>' });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect([sharedUri, contentsByUri.get(sharedUri)]).toEqual(['file:///cache/Statement.pdf', '%PDF-1.4']);
});
