import { PAGE_MARGIN_PT, PAGE_SIZES, type PageSize } from './pdfDocument';

/** System fonts cover every script. Blocks have top margins only, so that nothing spills onto a blank last page. */
export function createQuotationStyles(pageSize: PageSize): string {
  return `
@page { size: ${pageSize}; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { padding: 0 1pt; background: #fff; color: #1f1b16; font: 10pt/1.45 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif; }
@media screen {
  html { background: #d9d4cc; }
  body { min-height: ${PAGE_SIZES[pageSize].height}pt; padding: ${PAGE_MARGIN_PT}pt; }
}
h1 { color: #0f5c5a; font-size: 20pt; line-height: 1.2; }
h2 { color: #6b6257; font-size: 9pt; font-weight: 600; break-after: avoid; }
img { display: block; }
table { border-collapse: collapse; }
th, td { padding: 0; font-weight: inherit; text-align: left; vertical-align: top; }
tr, .totals, .signature { break-inside: avoid; page-break-inside: avoid; }
.text { overflow-wrap: anywhere; unicode-bidi: plaintext; white-space: pre-wrap; text-align: left; }
.muted { color: #6b6257; }
.name { font-size: 12pt; font-weight: 600; }
.columns { display: flex; align-items: flex-start; justify-content: space-between; gap: 24pt; }
.main { flex: 1; min-width: 0; }

header { padding-bottom: 12pt; border-bottom: 1.5pt solid #0f5c5a; }
header .name { font-size: 16pt; line-height: 1.3; }
header img { max-width: 180pt; max-height: 64pt; }
header + h1 { margin-top: 16pt; }

.parties { margin-top: 10pt; }
.details { max-width: 45%; }
.details th { padding-right: 16pt; color: #6b6257; white-space: nowrap; }
.details .text { font-weight: 600; text-align: right; }

.lines { width: 100%; margin-top: 18pt; }
.lines th, .lines td { padding: 6pt 0 6pt 12pt; border-bottom: 0.5pt solid #d9d2c6; }
.lines th { border-bottom: 1pt solid #1f1b16; font-size: 9pt; font-weight: 600; white-space: nowrap; }
.lines tr > :first-child { padding-left: 0; }
.lines .description { width: 100%; min-width: 90pt; }
/* WebKit ignores break-inside on a table row, but honours it on a block inside a cell. */
.lines .text { break-inside: avoid; page-break-inside: avoid; }
/* The description takes the remaining width, so the table need not measure its text. */
.lines .text { contain: inline-size; }
.number { font-variant-numeric: tabular-nums; text-align: right; }

.totals { margin-top: 6pt; text-align: right; break-before: avoid; }
/* Chromium splits a block table in spite of break-inside; an inline box cannot be split. */
.totals table { display: inline-table; min-width: 42%; vertical-align: top; }
.totals th, .totals td { padding: 3pt 0; }
.totals td { padding-left: 24pt; }
.totals tr:last-child > * { border-top: 1pt solid #1f1b16; font-size: 12pt; font-weight: 700; }

.closing section { margin-top: 12pt; }
.signature { flex: none; align-self: flex-end; width: 160pt; padding-top: 20pt; }
.signature, .signature .text { text-align: center; }
.stamp { min-height: 44pt; padding: 4pt 0; border-bottom: 0.5pt solid #6b6257; }
.stamp img { max-width: 100%; max-height: 72pt; margin: 0 auto; }
`;
}
