import type { Locale } from '../../../locales/createLocale';
import type { Customer } from '../../../services/api/schema';

export function describeCustomerTerms({ zone, paymentMethod }: Customer, { getText }: Locale): string {
  return `${getText(`enums.zone.${zone}`)} · ${getText(`enums.paymentMethod.${paymentMethod}`)}`;
}
