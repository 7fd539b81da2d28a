import { defineMessages } from '../defineMessages';

export const orderDocument = defineMessages({
  en: {
    share: 'Share order',
    shareFailed: 'The PDF could not be shared. Try again.',
    fileName: 'Order-%{number}.pdf',
    notAnInvoice: 'This document is not an invoice. Prices exclude tax.',
    column: {
      sku: 'SKU',
      product: 'Product',
      qty: 'Units',
      cases: 'Cases',
      discount: 'Disc.',
      unitPrice: 'Net price',
      lineTotal: 'Amount',
    },
    caseCount: '%{caseCount} × %{unitsPerCase}',
    looseUnitCount: { one: '+ 1 unit', other: '+ %{count} units' },
    unitCount: { one: '1 unit', other: '%{formattedCount} units' },
  },
  es: {
    share: 'Compartir',
    shareFailed: 'No se ha podido compartir el PDF. Inténtalo de nuevo.',
    fileName: 'Pedido-%{number}.pdf',
    notAnInvoice: 'Este documento no es una factura. Precios sin impuestos.',
    column: {
      sku: 'Ref.',
      product: 'Producto',
      qty: 'Uds.',
      cases: 'Cajas',
      discount: 'Dto.',
      unitPrice: 'Precio neto',
      lineTotal: 'Importe',
    },
    caseCount: '%{caseCount} × %{unitsPerCase}',
    looseUnitCount: { one: '+ 1 ud.', other: '+ %{count} uds.' },
    unitCount: { one: '1 unidad', other: '%{formattedCount} unidades' },
  },
});
