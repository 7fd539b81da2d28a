import type { ReactElement } from 'react';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

/** The empty state of a customer list: either the store has none, or the filters hide them all. */
export function NoCustomersMessage(): ReactElement {
  const { getText } = useLocale();
  const hasCustomers = useAppSelector((state) => selectCustomers(state).length > 0);
  if (hasCustomers) return <NoMatchesMessage />;
  return (
    <StateMessage
      icon="account-multiple-outline"
      title={getText('ordering.noCustomers')}
      message={getText('ordering.noCustomersHint')}
    />
  );
}
