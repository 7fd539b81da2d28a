import type { ReactElement } from 'react';
import { StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { PagedList } from '../../components/lists/PagedList';
import { useLocale } from '../../locales/LocaleProvider';
import { useCartsQuery } from '../../queries/carts';
import { CartCard } from './CartCard';

export function CartList(): ReactElement {
  const { getText } = useLocale();
  const query = useCartsQuery();
  return (
    <PagedList
      query={query}
      keyExtractor={(cart) => String(cart.customerId)}
      // The key keeps a recycled cell from carrying the state of one cart over to another.
      renderItem={({ item: cart }) => <CartCard key={cart.customerId} cart={cart} />}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={CardSeparator}
      ListEmptyComponent={
        <StateMessage
          icon="cart-outline"
          title={getText('carts.emptyTitle')}
          message={getText('carts.emptyMessage')}
        />
      }
    />
  );
}
