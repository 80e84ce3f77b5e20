import { File, Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import { StorageError } from '../database/storageError';
import type { CsvFile, DeviceServices, HtmlDocument } from './services';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// iOS takes its margins from here. Android takes them from the document's `@page` rule.
const MARGINS_IN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
// Without it, Android prints in the phone's font size and wide tables overflow the page.
const TEXT_ZOOM_PERCENT = 100;

function appendText(file: File, text: string): void {
  if (text === '') return;
  try {
    // Bytes, because converting to a native string may drop a leading byte order mark.
    file.write(new TextEncoder().encode(text), { append: true });
  } catch (error) {
    throw new StorageError(`appending to ${file.name}`, error);
  }
}

async function shareCsv({ fileName, chunks }: CsvFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  for await (const chunk of chunks) appendText(file, chunk);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
  const { base64 = '' } = await printToFileAsync({
    html,
    ...A4_SIZE_IN_POINTS,
    margins: MARGINS_IN_POINTS,
    textZoom: TEXT_ZOOM_PERCENT,
    base64: true,
  });
  // The printed file has a random name, which the recipient would see, and Expo Go on Android may not move it.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const phoneDevice: DeviceServices = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone,
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  shareCsv,
  sharePdf,
  shareText: async (message) => void (await Share.share({ message })),
  dialNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
};
