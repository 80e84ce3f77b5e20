import { buildPdfFileName } from '../../src/documents/fileName';
import { renderDocument } from '../../src/documents/renderDocument';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';

/** Returns the HTML of a document in which every string is `text`. */
function renderText(text, { hasPendingChanges = false, rowCount = 1 } = {}) {
  const { t } = createI18n('en');
  const today = '2026-04-15';
  const formatters = createFormatters({
    t,
    language: 'en',
    today,
    currency: 'UZS',
    timeZone: 'Asia/Tashkent',
  });
  const content = {
    title: text,
    subtitle: text,
    fileNameParts: [],
    fields: [{ label: text, value: text }],
    columns: [{ label: text, type: 'text' }],
    rows: Array(rowCount).fill({ cells: [text] }),
    result: { label: text, value: text },
    footnote: text,
    signatories: [text],
  };
  return renderDocument(
    content,
    { businessName: text, issueDate: today, hasPendingChanges },
    { ...formatters, t },
  ).html;
}

describe('renderDocument', () => {
  it('escapes every string', () => {
    const html = renderText('<b>"Tosh" & Co</b>');

    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&quot;Tosh&quot; &amp; Co&lt;/b&gt;');
  });

  it.each([
    [14, [14]],
    [20, [10, 10]],
    [21, [10, 10, 1]],
  ])('puts %i rows under group headers as %j', (rowCount, expectedRowCounts) => {
    const groups = renderText('Text', { rowCount }).split('<tbody><tr class="group-header">').slice(1);

    expect(groups.map((group) => group.match(/<td /g).length)).toEqual(expectedRowCounts);
  });

  it.each([true, false])('mentions pending entries only if there are some: %s', (hasPendingChanges) => {
    const html = renderText('Text', { hasPendingChanges });

    expect(html.includes('Includes pending entries')).toBe(hasPendingChanges);
  });
});

describe('buildPdfFileName', () => {
  it.each([
    [['Акт сверки', 'ООО "Тош", филиал 1/2'], 'Акт-сверки_ООО-Тош-филиал-1-2.pdf'],
    [['Payslip', 'Oʻktam #1: 50%?', '2026-03'], 'Payslip_Oktam-1-50_2026-03.pdf'],
    [['Payslip', '../🚚'], 'Payslip.pdf'],
  ])('turns %j into %s', (parts, expected) => {
    expect(buildPdfFileName(parts)).toBe(expected);
  });

  it('keeps the longest Cyrillic name under 255 bytes', () => {
    const fileName = buildPdfFileName(['Акт сверки', 'Ў'.repeat(120), '2026-03-01', '2026-03-31']);

    expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  });
});
