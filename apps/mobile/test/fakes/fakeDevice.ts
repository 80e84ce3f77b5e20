/** Records what the app asks of the phone. */
export function createFakeDevice({ languageCodes = ['en'], timeZone = 'Asia/Tashkent' } = {}) {
  return {
    getLanguageCodes: () => languageCodes,
    getTimeZone: () => timeZone,
    playHaptic: jest.fn(),
    shareCsv: jest.fn().mockResolvedValue(),
    sharePdf: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    dialNumber: jest.fn().mockResolvedValue(),
  };
}
