import { parse } from 'csv-parse/sync';

import { openCsvFile } from '../../src/csv/csvFile';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';

/** Opens an export on a test phone, without the interface. */
export function openFile(phone, selection, { language = 'en', ...options } = {}) {
  const { session, today } = phone.getState();
  const { member, business } = session.profile;
  const { api, readReplica } = phone.getSession();
  const { t } = createI18n(language);
  const formatters = createFormatters({ ...business, t, language, today });
  const defaults = { format: 'standard', signal: new AbortController().signal, onProgress: () => {} };
  return openCsvFile(
    { division: null, range: null, month: '2026-03', ...selection },
    { t, formatters, member, business, today, api, readReplica, ...defaults, ...options },
  );
}

/** Returns the records of `file`, keyed by its header. `afterChunk` runs between the chunks. */
export async function readRecords(file, afterChunk = () => {}) {
  const chunks = [];
  for await (const chunk of file.chunks) {
    chunks.push(chunk);
    await afterChunk(chunks.length);
  }
  return parse(chunks.join(''), { bom: true, columns: true });
}

export async function exportRecords(phone, selection, options) {
  return readRecords(await openFile(phone, selection, options));
}
