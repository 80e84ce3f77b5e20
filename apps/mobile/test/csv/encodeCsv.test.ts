import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { encodeCsvRows } from '../../src/csv/encodeCsv';

describe('encodeCsvRows', () => {
  it('writes the standard format with commas and dot decimals', () => {
    expect(encodeCsvRows([['Sand', -2.5, 1_250_000]], 'standard')).toBe('Sand,-2.5,1250000\r\n');
  });

  it('writes the Excel format with semicolons and decimal commas', () => {
    expect(encodeCsvRows([['Sand', -2.5, 1_250_000]], 'excel')).toBe('Sand;-2,5;1250000\r\n');
  });

  it('writes the largest balance and the smallest quantity without an exponent', () => {
    expect(encodeCsvRows([[9_999_999_999_999.99, 0.001]], 'standard')).toBe('9999999999999.99,0.001\r\n');
  });

  it('tells an absent figure from zero', () => {
    expect(encodeCsvRows([[null, undefined, 0]], 'standard')).toBe(',,0\r\n');
  });

  it.each(['=1+1', '+998 90 123 45 67', '-5 t', '@SUM(A1)', '  =1+1', '\tcell', '＝1+1'])(
    'keeps %j as text',
    (text) => {
      expect(parse(encodeCsvRows([[text]], 'standard'))).toEqual([[`'${text}`]]);
    },
  );

  it.each([
    ['standard', ','],
    ['excel', ';'],
  ])('round-trips any text through a parser in the %s format', (format, delimiter) => {
    const character = fc.constantFrom('"', ',', ';', '\r', '\n', ' ', 'ў', 'ʻ', '=');
    const text = fc.string({ unit: character }).map((suffix) => `a${suffix}`);

    fc.assert(
      fc.property(fc.array(fc.tuple(text, text)), (rows) => {
        expect(parse(encodeCsvRows(rows, format), { delimiter })).toEqual(rows);
      }),
    );
  });
});
