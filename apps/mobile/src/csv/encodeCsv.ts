export const CSV_FORMATS = ['standard', 'excel'] as const;
export type CsvFormat = (typeof CSV_FORMATS)[number];

/** `null` and `undefined` are written as an empty field, never as 0. */
export type CsvCell = string | number | null | undefined;
export type CsvRow = readonly CsvCell[];

/** Without it, Excel reads UTF-8 as the system code page. */
export const BYTE_ORDER_MARK = '\ufeff';

// Excel with Russian or Uzbek regional settings splits on semicolons and expects a decimal comma.
const PUNCTUATION: Record<CsvFormat, { delimiter: string; decimalMark: string }> = {
  standard: { delimiter: ',', decimalMark: '.' },
  excel: { delimiter: ';', decimalMark: ',' },
};

/** Spreadsheets skip leading white space, and some accept the full-width signs too. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const CHARACTER_TO_QUOTE = /[",;\t\r\n]/;

function encodeText(text: string): string {
  // Quoting alone does not stop a spreadsheet from evaluating a formula. A leading apostrophe does.
  const literalText = FORMULA_START.test(text) ? `'${text}` : text;
  return CHARACTER_TO_QUOTE.test(literalText) ? `"${literalText.replaceAll('"', '""')}"` : literalText;
}

/** Encodes `rows` as RFC 4180 records, each ending in CRLF. */
export function encodeCsvRows(rows: readonly CsvRow[], format: CsvFormat): string {
  const { delimiter, decimalMark } = PUNCTUATION[format];
  const encodeCell = (cell: CsvCell): string => {
    if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
    return cell ? encodeText(cell) : '';
  };
  return rows.map((row) => `${row.map(encodeCell).join(delimiter)}\r\n`).join('');
}
