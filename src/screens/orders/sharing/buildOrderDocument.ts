import dayjs from 'dayjs';
import { splitIntoCases } from '../../../domain/cases';
import { parseDecimal } from '../../../domain/money';
import { parseOrderTotals } from '../../../domain/totals';
import type { Locale } from '../../../locales/createLocale';
import type { Order, OrderLine } from '../../../services/api/schema';
import type { PdfDocument } from '../../../services/device/pdfSharing';
import { html, type Html } from '../../../utils/html';
import { DOCUMENT_STYLES } from './documentStyles';

const NUMERIC_COLUMNS = ['qty', 'cases', 'discount', 'unitPrice', 'lineTotal'] as const;

function renderHeader(order: Order, storeName: string, { getText, language }: Locale): Html {
  return html`<header>
    <div>
      <p class="store">${storeName}</p>
      <p>${getText('orderDocument.notAnInvoice')}</p>
    </div>
    <div class="numeric">
      <h1>${getText('orders.title', { number: order.id })}</h1>
      <p>${dayjs(order.createdAt).locale(language).format('D MMM YYYY, HH:mm')}</p>
      ${order.status === 'cancelled' && html`<p class="cancelled">${getText('enums.orderStatus.cancelled')}</p>`}
    </div>
  </header>`;
}

function renderFacts(order: Order, { getText }: Locale): Html {
  return html`<div class="columns">
    <section>
      <h2>${getText('orders.customer')}</h2>
      <p><b>${order.customerCompany}</b></p>
      <p>${order.customerName}</p>
      <p>${order.customerTaxId && `${getText('customers.field.taxId')} ${order.customerTaxId}`}</p>
    </section>
    <section>
      <h2>${getText('orders.delivery')}</h2>
      <p class="multiline">${order.address}</p>
      <p>${getText(`enums.zone.${order.zone}`)}</p>
    </section>
    <section>
      <h2>${getText('orders.payment')}</h2>
      <p>${getText(`enums.paymentMethod.${order.paymentMethod}`)}</p>
    </section>
  </div>`;
}

function renderNote(note: string, { getText }: Locale): Html {
  return html`<section class="note">
    <h2>${getText('orders.note')}</h2>
    <p class="multiline">${note}</p>
  </section>`;
}

function renderCases({ qty, unitsPerCase }: OrderLine, { getText }: Locale): Html | null {
  if (unitsPerCase === null || qty < unitsPerCase) return null;
  const { caseCount, looseUnitCount } = splitIntoCases(qty, unitsPerCase);
  const looseUnits = looseUnitCount > 0 && getText('orderDocument.looseUnitCount', { count: looseUnitCount });
  return html`<p>${getText('orderDocument.caseCount', { caseCount, unitsPerCase })}</p>
    <p class="secondary">${looseUnits}</p>`;
}

function renderLine(line: OrderLine, locale: Locale): Html {
  const { formatMoney, formatNumber, formatPercent } = locale;
  const discountBasisPoints = parseDecimal(line.discountPercent);
  return html`<tr>
    <td>${line.sku}</td>
    <td>${line.name} <span class="secondary">· ${line.brandName}</span></td>
    <td class="numeric"><b>${formatNumber(line.qty)}</b></td>
    <td class="numeric">${renderCases(line, locale)}</td>
    <td class="numeric">${discountBasisPoints > 0 && formatPercent(discountBasisPoints)}</td>
    <td class="numeric">${formatMoney(parseDecimal(line.unitPrice))}</td>
    <td class="numeric">${formatMoney(parseDecimal(line.lineTotal))}</td>
  </tr>`;
}

function renderLineTable(lines: OrderLine[], locale: Locale): Html {
  const { getText } = locale;
  const numericHeadings = NUMERIC_COLUMNS.map(
    (column) => html`<th class="numeric">${getText(`orderDocument.column.${column}`)}</th>`,
  );
  return html`<table class="lines">
    <thead>
      <tr>
        <th class="sku">${getText('orderDocument.column.sku')}</th>
        <th>${getText('orderDocument.column.product')}</th>
        ${numericHeadings}
      </tr>
    </thead>
    <tbody>
      ${lines.map((line) => renderLine(line, locale))}
    </tbody>
  </table>`;
}

function renderSummary(order: Order, { getText, formatMoney, formatNumber, formatPercent }: Locale): Html {
  const totals = parseOrderTotals(order);
  const unitCount = order.lines.reduce((sum, { qty }) => sum + qty, 0);
  const counts = [
    getText('orders.lineCount', { count: order.lines.length }),
    getText('orderDocument.unitCount', { count: unitCount, formattedCount: formatNumber(unitCount) }),
  ];
  const proformaRows = html`<tr>
      <td>${getText('orders.subtotal')}</td>
      <td class="numeric">${formatMoney(totals.subtotalCents)}</td>
    </tr>
    <tr>
      <td>${getText('orders.proformaDiscount', { percent: formatPercent(totals.proformaBasisPoints) })}</td>
      <td class="numeric">−${formatMoney(totals.proformaDiscountCents)}</td>
    </tr>`;

  return html`<div class="columns summary">
    <p>${counts.join(' · ')}</p>
    <table>
      ${totals.proformaBasisPoints > 0 && proformaRows}
      <tr class="total">
        <td>${getText('orders.totalExcludingTax')}</td>
        <td class="numeric">${formatMoney(totals.totalCents)}</td>
      </tr>
    </table>
  </div>`;
}

/** Lays an order out for the customer or the warehouse, in the language of `locale`. */
export function buildOrderDocument(order: Order, storeName: string, locale: Locale): PdfDocument {
  const sections = [
    renderHeader(order, storeName, locale),
    renderFacts(order, locale),
    ...(order.note === '' ? [] : [renderNote(order.note, locale)]),
    renderLineTable(order.lines, locale),
    renderSummary(order, locale),
  ];
  const page = html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${locale.getText('orders.title', { number: order.id })}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`;
  return { html: page.markup, fileName: locale.getText('orderDocument.fileName', { number: order.id }) };
}
