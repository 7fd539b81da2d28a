import type { Confirmation } from '../../../components/overlays/ConfirmationProvider';
import type { PricedDraft } from '../../../domain/draftPricing';
import type { Locale } from '../../../locales/createLocale';
import type { StockShortage } from '../../../services/api/schema';
import { TotalsCard } from '../../orders/TotalsCard';
import { type Change, ChangeList } from './ChangeList';

function listPriceChanges({ repricedLines }: PricedDraft, { formatMoney }: Locale): Change[] {
  return repricedLines.map(({ product, price, previousUnitPriceCents }) => ({
    key: product.id,
    name: product.name,
    description: `${formatMoney(previousUnitPriceCents ?? 0)} → ${formatMoney(price.unitPriceCents)}`,
  }));
}

export function buildSubmitConfirmation(
  { draft, customer, deliveryZone, totals }: PricedDraft,
  { getText }: Locale,
): Confirmation {
  const facts = [
    customer.company,
    getText('orders.lineCount', { count: draft.lines.length }),
    getText(`enums.zone.${deliveryZone}`),
  ];
  return {
    title: getText('submit.confirmTitle'),
    message: facts.join(' · '),
    details: <TotalsCard totals={totals} />,
    confirmLabel: getText('submit.submitOrder'),
  };
}

export function buildPriceChangeConfirmation(
  pricedDraft: PricedDraft,
  locale: Locale,
  refusedTotalCents?: number,
): Confirmation {
  const { getText, formatMoney } = locale;
  const total = formatMoney(pricedDraft.totals.totalCents);
  return {
    title: getText('submit.pricesChangedTitle'),
    message:
      refusedTotalCents === undefined
        ? getText('submit.pricesChangedMessage')
        : getText('submit.totalChangedMessage', { previousTotal: formatMoney(refusedTotalCents), total }),
    details: (
      <>
        <ChangeList changes={listPriceChanges(pricedDraft, locale)} />
        <TotalsCard totals={pricedDraft.totals} />
      </>
    ),
    confirmLabel: getText('submit.submitFor', { total }),
    cancelLabel: getText('submit.backToOrder'),
  };
}

export function buildBackorderConfirmation(
  shortages: readonly StockShortage[],
  { getText }: Locale,
): Confirmation {
  const changes = shortages.map(({ productId, name, qty, stock }) => ({
    key: productId,
    name,
    description: getText('submit.shortage', { stock: Math.max(0, stock), qty }),
  }));
  return {
    title: getText('submit.shortageTitle'),
    message: getText('submit.shortageMessage'),
    details: <ChangeList changes={changes} />,
    confirmLabel: getText('submit.backorder'),
    cancelLabel: getText('submit.backToOrder'),
  };
}

export function buildCartOrderedConfirmation(orderId: number, { getText }: Locale): Confirmation {
  return {
    title: getText('submit.cartOrderedTitle'),
    message: getText('submit.cartOrderedMessage', { number: orderId }),
    confirmLabel: getText('submit.submitAnyway'),
    cancelLabel: getText('submit.backToOrder'),
  };
}
