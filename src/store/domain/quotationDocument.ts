import escapeHtml from 'lodash/escape';
import type { CompanyProfile } from './companyProfile';
import { Decimal } from './decimal';
import { createFormatter, type Formatter } from './format';
import { formatLocalDate } from './localDate';
import type { NumberFormat } from './numberFormat';
import { createPdfFileName, getPageWidthPx, type PageSize, type PdfDocument } from './pdfDocument';
import {
  calculateQuotationTotals,
  calculateQuoteLineTotal,
  getValidUntilDate,
  type Quotation,
} from './quotation';
import { createQuotationStyles } from './quotationStyles';

/** `logoUrl` and `stampUrl` are data URLs, because iOS prints no `file://` image. Null leaves the image out. */
export interface Letterhead extends Pick<CompanyProfile, 'name' | 'address' | 'phone' | 'taxNumbers'> {
  logoUrl: string | null;
  stampUrl: string | null;
}

interface DocumentOptions {
  letterhead: Letterhead;
  numberFormat: NumberFormat;
  pageSize: PageSize;
}

function renderText(text: string, className = ''): string {
  return text && `<div class="text ${className}">${escapeHtml(text)}</div>`;
}

function renderImage(url: string | null, description: string): string {
  return url ? `<img alt="${description}" src="${escapeHtml(url)}">` : '';
}

function renderNumberCell(text: string): string {
  return `<td class="number">${escapeHtml(text)}</td>`;
}

function renderSection(heading: string, text: string): string {
  return text && `<section><h2>${heading}</h2>${renderText(text)}</section>`;
}

function renderDetailRow(label: string, text: string): string {
  return text && `<tr><th>${label}</th><td>${renderText(text)}</td></tr>`;
}

function renderLetterhead({ name, address, phone, taxNumbers, logoUrl }: Letterhead): string {
  const details = [address, phone && `Phone: ${phone}`, taxNumbers].map((text) => renderText(text, 'muted'));
  const company = renderText(name, 'name') + details.join('');
  const logo = renderImage(logoUrl, 'Logo');
  return company || logo ? `<header class="columns"><div class="main">${company}</div>${logo}</header>` : '';
}

function renderParties(quotation: Quotation): string {
  return `<div class="columns parties">
<section class="main"><h2>Prepared for</h2>
${renderText(quotation.clientName, 'name')}${renderText(quotation.clientContact)}${renderText(quotation.clientAddress)}
</section>
<table class="details">
${renderDetailRow('Number', quotation.number)}
${renderDetailRow('Date', formatLocalDate(quotation.date))}
${renderDetailRow('Valid until', formatLocalDate(getValidUntilDate(quotation)))}
${renderDetailRow('PO number', quotation.poNumber)}
</table>
</div>`;
}

function renderLines({ lines }: Quotation, formatter: Formatter): string {
  const rows = lines.map((line, index) => {
    const numberCells = [
      formatter.formatCount(new Decimal(line.quantity)),
      formatter.formatRate(new Decimal(line.unitPrice)),
      formatter.formatAmount(calculateQuoteLineTotal(line)),
    ].map(renderNumberCell);
    return `<tr><td class="muted">${index + 1}</td><td>${renderText(line.description)}</td>${numberCells.join('')}</tr>`;
  });
  return `<table class="lines">
<thead><tr><th>No.</th><th class="description">Description</th><th class="number">Quantity</th>
<th class="number">Unit price</th><th class="number">Amount</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>`;
}

function renderTotals(quotation: Quotation, { formatAmount, localizeText }: Formatter): string {
  const { subtotal, tax, total } = calculateQuotationTotals(quotation);
  const renderRow = (label: string, amount: Decimal): string =>
    `<tr><th>${escapeHtml(label)}</th>${renderNumberCell(formatAmount(amount))}</tr>`;
  return `<div class="totals"><table>
${renderRow('Subtotal', subtotal)}
${renderRow(localizeText(`Tax (${quotation.taxPct}%)`), tax)}
${renderRow('Total', total)}
</table></div>`;
}

function renderClosing(quotation: Quotation, { name, stampUrl }: Letterhead): string {
  return `<div class="columns closing">
<div class="main">
${renderSection('Payment terms', quotation.paymentTerms)}
${renderSection('Delivery conditions', quotation.deliveryTerms)}
${renderSection('Notes', quotation.notes)}
</div>
<div class="signature">
${renderText(name && `For ${name}`)}
<div class="stamp">${renderImage(stampUrl, 'Signature stamp')}</div>
<div class="muted">Authorised signature</div>
</div>
</div>`;
}

/** Builds the page that is previewed, printed and shared. It receives no calculation, so it cannot show a cost. */
export function createQuotationDocument(
  quotation: Quotation,
  { letterhead, numberFormat, pageSize }: DocumentOptions,
): PdfDocument {
  const formatter = createFormatter(numberFormat, quotation.currency);
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${getPageWidthPx(pageSize)}">
<meta name="format-detection" content="telephone=no">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(`${quotation.number} ${quotation.clientName}`)}</title>
<style>${createQuotationStyles(pageSize)}</style>
</head>
<body>
${renderLetterhead(letterhead)}
<h1>Quotation</h1>
${renderParties(quotation)}
${renderLines(quotation, formatter)}
${renderTotals(quotation, formatter)}
${renderClosing(quotation, letterhead)}
</body>
</html>`;
  return { html, pageSize, fileName: createPdfFileName(quotation.number, quotation.clientName) };
}
