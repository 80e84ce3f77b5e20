/** Records what the app asks of the phone. */
export function createFakeDevice({ languageCodes = ['en'], timeZone = 'Asia/Tashkent' } = {}) {
  const sharedCsvFiles = [];
  return {
    /** `{ fileName, text }` of each file that reached the share sheet. */
    sharedCsvFiles,
    getLanguageCodes: () => languageCodes,
    getTimeZone: () => timeZone,
    playHaptic: jest.fn(),
    shareCsv: jest.fn(async ({ fileName, chunks }) => {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharedCsvFiles.push({ fileName, text });
    }),
    sharePdf: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    dialNumber: jest.fn().mockResolvedValue(),
  };
}
