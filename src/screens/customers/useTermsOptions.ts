import type { Option } from '../../components/Option';
import { PAYMENT_METHODS, ZONES } from '../../domain/enums';
import { useLocale } from '../../locales/LocaleProvider';
import type { Customer } from '../../services/api/schema';
import { selectRates } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

export type TermsField = 'zone' | 'paymentMethod' | 'rateId';

/** Returns the options of each customer field that is chosen from a dropdown. */
export function useTermsOptions(): { [TField in TermsField]: Option<Customer[TField]>[] } {
  const { getText } = useLocale();
  const rates = useAppSelector(selectRates);
  return {
    zone: ZONES.map((value) => ({ value, label: getText(`enums.zone.${value}`) })),
    paymentMethod: PAYMENT_METHODS.map((value) => ({
      value,
      label: getText(`enums.paymentMethod.${value}`),
    })),
    rateId: [
      { value: null, label: getText('customers.noRate') },
      ...rates.map(({ id, name }) => ({ value: id, label: name })),
    ],
  };
}
