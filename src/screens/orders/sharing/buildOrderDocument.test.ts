import { buildOrder, buildOrderLine } from '../../../../test/builders';
import { createLocale } from '../../../locales/createLocale';
import { buildOrderDocument } from './buildOrderDocument';

function renderDocumentText(order, language = 'en') {
  const { html } = buildOrderDocument(order, 'Almacenes Soler', createLocale(language));
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('buildOrderDocument', () => {
  it('says that it is not an invoice', () => {
    expect(renderDocumentText(buildOrder())).toContain('This document is not an invoice.');
  });

  it('gives the SKU, quantity, cases, discount and prices of a line', () => {
    const line = buildOrderLine({
      qty: 27,
      unitsPerCase: 12,
      discountPercent: '15.00',
      unitPrice: '17.00',
      lineTotal: '459.00',
    });

    expect(renderDocumentText(buildOrder({ lines: [line] }))).toContain(
      'SKU-1 Product 1 · Valdeluna 27 2 × 12 + 3 units 15% €17.00 €459.00',
    );
  });

  it('gives the address and the note', () => {
    const text = renderDocumentText(buildOrder({ address: 'Calle del Drago 14', note: 'Ring twice' }));

    expect(text).toContain('Delivery Calle del Drago 14 Peninsula');
    expect(text).toContain('Note Ring twice');
  });

  it('gives the proforma discount above the total', () => {
    const order = buildOrder({
      subtotal: '30.50',
      proformaDiscountPercent: '3.00',
      proformaDiscountAmount: '0.92',
      total: '29.58',
    });

    expect(renderDocumentText(order)).toContain(
      'Subtotal €30.50 Proforma discount (3%) −€0.92 Total excl. tax €29.58',
    );
  });

  it('marks a cancelled order', () => {
    expect(renderDocumentText(buildOrder({ status: 'cancelled' }))).toContain('Cancelled');
  });

  it('follows the language', () => {
    expect(renderDocumentText(buildOrder(), 'es')).toContain('Total sin impuestos 20,00 €');
  });

  it('escapes each text that a user wrote', () => {
    const text = '<i>&';
    const order = buildOrder({
      customerName: text,
      customerCompany: text,
      customerTaxId: text,
      address: text,
      note: text,
      lines: [buildOrderLine({ name: text, sku: text, brandName: text })],
    });

    const { html } = buildOrderDocument(order, text, createLocale('en'));

    expect(html).not.toContain('<i>');
    expect(html.match(/&#60;i&#62;&#38;/g)).toHaveLength(9);
  });
});
