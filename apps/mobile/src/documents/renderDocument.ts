import type { HtmlDocument } from '../platform/services';
import type { DocumentContent, LabelledValue, TableRow, TextContext } from './content';
import { buildPdfFileName } from './fileName';
import { DOCUMENT_STYLES } from './styles';

export interface DocumentMetadata {
  businessName: string;
  issueDate: string;
  hasPendingChanges: boolean;
}

/** A table of up to this many rows fits on the first page. */
const SINGLE_GROUP_ROW_COUNT = 14;
const GROUP_ROW_COUNT = 10;

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');
}

function renderField({ label, value }: LabelledValue): string {
  return `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd>`;
}

/** WebKit prints each group as a table of its own: see the end of `DOCUMENT_STYLES`. */
function groupRows(rows: readonly TableRow[]): (readonly TableRow[])[] {
  if (rows.length <= SINGLE_GROUP_ROW_COUNT) return [rows];
  return Array.from({ length: Math.ceil(rows.length / GROUP_ROW_COUNT) }, (_, index) =>
    rows.slice(index * GROUP_ROW_COUNT, (index + 1) * GROUP_ROW_COUNT),
  );
}

function renderTable({ columns, rows }: DocumentContent): string {
  const headerCells = columns.map(({ label, type }) => `<th class="${type}">${escapeHtml(label)}</th>`);
  const renderRow = ({ cells, isTotal }: TableRow): string => {
    const rowCells = columns.map(
      ({ type }, index) => `<td class="${type}">${escapeHtml(cells[index] ?? '')}</td>`,
    );
    return `<tr${isTotal ? ' class="total"' : ''}>${rowCells.join('')}</tr>`;
  };
  const groupHeader = `<tr class="group-header">${headerCells.join('')}</tr>`;
  const groups = groupRows(rows).map(
    (group) => `<tbody>${groupHeader}${group.map(renderRow).join('\n')}</tbody>`,
  );
  // Totals are body rows, because a `tfoot` would be repeated on every page.
  return `<table>
<thead><tr>${headerCells.join('')}</tr></thead>
${groups.join('\n')}
</table>`;
}

function renderFooter({ result, footnote, signatories }: DocumentContent, { t }: TextContext): string {
  const signatureHint = `<span class="secondary">${escapeHtml(t('documents.signatureHint'))}</span>`;
  const signatureLines = signatories.map((role) => `<p>${escapeHtml(role)}${signatureHint}</p>`);
  return `<footer>
<p class="result">${escapeHtml(result.label)} <strong>${escapeHtml(result.value)}</strong></p>
${footnote === undefined ? '' : `<p class="footnote secondary">${escapeHtml(footnote)}</p>`}
<div class="signatures">${signatureLines.join('')}</div>
</footer>`;
}

/** Sets `content` in the A4 layout that all documents share. The HTML loads nothing, so it prints offline. */
export function renderDocument(
  content: DocumentContent,
  { businessName, issueDate, hasPendingChanges }: DocumentMetadata,
  context: TextContext,
): HtmlDocument {
  const { t, language, formatDate } = context;
  const html = `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.title)}</title>
<style>${DOCUMENT_STYLES}</style>
</head>
<body>
<header>
<strong>${escapeHtml(businessName)}</strong>
<span class="secondary">${escapeHtml(t('documents.issuedOn', { date: formatDate(issueDate) }))}</span>
</header>
<h1>${escapeHtml(content.title)}</h1>
<p class="subtitle">${escapeHtml(content.subtitle)}</p>
${hasPendingChanges ? `<p class="pending">${escapeHtml(t('documents.pendingMention'))}</p>` : ''}
<dl>${content.fields.map(renderField).join('\n')}</dl>
${renderTable(content)}
${renderFooter(content, context)}
</body>
</html>`;
  return { fileName: buildPdfFileName([content.title, ...content.fileNameParts]), html };
}
