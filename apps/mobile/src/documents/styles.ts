// Android takes its margins from `@page`. iOS takes the same ones from the print options in `phoneDevice`.
// WebKit, which prints on iOS, neither repeats a `thead` nor keeps a row on one page. It does keep an inline
// table whole, so there each group of rows is one, with its own header.
// Emphasis uses borders and weight, because printing may drop backgrounds.
export const DOCUMENT_STYLES = `
@page {
  size: A4;
  margin: 40pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #4f607c; }
}
* { box-sizing: border-box; margin: 0; }
body {
  padding: 0 1pt;
  font: 9.5pt/1.35 -apple-system, Roboto, "Noto Sans", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: #0e2544;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
header {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 16pt;
  padding-bottom: 6pt;
  border-bottom: 2pt solid #c9a84c;
}
header strong { font-size: 12pt; }
header span { white-space: nowrap; }
h1 { margin-top: 16pt; font-size: 19pt; line-height: 1.2; }
.subtitle { margin-top: 2pt; font-size: 11pt; }
.secondary, dt { color: #4f607c; }
.pending { margin-top: 10pt; padding: 6pt 8pt; border: 0.75pt solid; border-radius: 4pt; color: #8f5000; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 3pt 16pt; margin: 14pt 0; }
dd { font-weight: 600; }
table { width: 100%; border-spacing: 0; font-size: 9pt; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 4pt; text-align: left; vertical-align: top; }
th { background: #e8edf5; border-bottom: 0.75pt solid #0e2544; }
td { border-bottom: 0.5pt solid #d9e0eb; }
.text { width: 100%; }
.date, .reference, .number { white-space: nowrap; }
.number { padding-left: 8pt; text-align: right; }
.total td { background: #f3f5f9; font-weight: 700; }
tr:last-child, footer { break-before: avoid; }
footer { padding-top: 14pt; break-inside: avoid; }
.result {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 16pt;
  padding: 9pt 10pt;
  border: 1pt solid;
  border-radius: 4pt;
  font-size: 11pt;
}
.result strong { font-size: 14pt; white-space: nowrap; }
.footnote { margin-top: 8pt; font-size: 8.5pt; }
.signatures { display: flex; gap: 24pt; margin-top: 48pt; }
.signatures p { flex: 1; padding-top: 3pt; border-top: 0.75pt solid; }
.signatures span { display: block; font-size: 8pt; }
.group-header { display: none; }
@supports (background: -webkit-named-image(name)) {
  table { display: block; font-size: 8.5pt; orphans: 1; widows: 1; }
  thead { display: none; }
  th, td { padding-block: 2.5pt; }
  tbody, footer { width: 100%; vertical-align: top; }
  tbody { display: inline-table; }
  footer { display: inline-block; }
  .group-header { display: table-row; }
  .date, .reference, .number { min-width: 60pt; }
}
`;
