import type { SubmitBlocker } from '../../../domain/submitBlocker';
import type { Locale } from '../../../locales/createLocale';

export function describeBlocker(blocker: SubmitBlocker, { getText, formatMoney }: Locale): string {
  const key = `ordering.blocker.${blocker.type}` as const;
  switch (blocker.type) {
    case 'belowMinimum':
      return getText(key, {
        amount: formatMoney(blocker.brand.missingCents),
        brand: blocker.brand.brandName,
      });
    case 'flaggedLines':
      return getText(key, { count: blocker.lineCount });
    case 'zoneNotAllowed':
      return getText(key, { zone: getText(`enums.zone.${blocker.zone}`) });
    default:
      return getText(key);
  }
}
