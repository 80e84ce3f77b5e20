import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneDevice } from '../../src/platform/phoneDevice';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('react-native', () => ({}));

let file;

beforeEach(() => {
  file = {
    uri: 'file:///cache/Customers.csv',
    bytes: Buffer.from('an earlier export'),
    create: () => (file.bytes = Buffer.alloc(0)),
    write: (bytes, { append }) => (file.bytes = Buffer.concat(append ? [file.bytes, bytes] : [bytes])),
  };
  File.mockImplementation(() => file);
  shareAsync.mockClear();
});

const shareChunks = (chunks) => phoneDevice.shareCsv({ fileName: 'Customers.csv', chunks });

describe('shareCsv on a phone', () => {
  it('replaces an earlier file with the chunks in UTF-8', async () => {
    await shareChunks(['\ufeffa', 'ў']);

    expect([...file.bytes]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0xd1, 0x9e]);
  });

  it('shares nothing when reading a chunk fails', async () => {
    async function* failAfterHeader() {
      yield 'Customer\r\n';
      throw new Error('page failed');
    }

    await expect(shareChunks(failAfterHeader())).rejects.toThrow('page failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('reports a full disk as a storage error', async () => {
    file.write = () => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    };

    await expect(shareChunks(['a'])).rejects.toMatchObject({ isDiskFull: true });
  });
});
