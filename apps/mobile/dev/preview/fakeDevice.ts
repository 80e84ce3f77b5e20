import type { CsvFile, DeviceServices } from '../../src/platform/services';

async function downloadFile(fileName: string, content: BlobPart, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

async function downloadCsv({ fileName, chunks }: CsvFile): Promise<void> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  await downloadFile(fileName, new Blob(parts), 'text/csv');
}

/** Whatever a phone would hand to the share sheet is downloaded. A PDF is downloaded as its HTML source. */
export function createFakeDevice(): DeviceServices {
  return {
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    playHaptic: () => {},
    shareCsv: downloadCsv,
    sharePdf: ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
    shareText: (text) => downloadFile('message.txt', text, 'text/plain'),
    dialNumber: async (phoneNumber) => location.assign(`tel:${phoneNumber}`),
  };
}
