import type { DeviceServices } from '../../src/platform/services';

async function downloadFile(fileName: string, text: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

/** Whatever a phone would hand to the share sheet is downloaded. A PDF is downloaded as its HTML source. */
export function createFakeDevice(): DeviceServices {
  return {
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    playHaptic: () => {},
    shareCsv: ({ fileName, text }) => downloadFile(fileName, text, 'text/csv'),
    sharePdf: ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
    shareText: (text) => downloadFile('message.txt', text, 'text/plain'),
    dialNumber: async (phoneNumber) => location.assign(`tel:${phoneNumber}`),
  };
}
