import type { ReactElement } from 'react';
import { Hint } from '../../../components/Hint';
import { RowGroup } from '../../../components/layout/Card';
import { CatalogGate } from '../../../components/layout/CatalogGate';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StateMessage } from '../../../components/layout/StateMessage';
import { parseDecimal } from '../../../domain/money';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import type { Customer } from '../../../services/api/schema';
import {
  selectBrands,
  selectCategories,
  selectCustomer,
  selectSettings,
} from '../../../store/catalog/selectors';
import { selectDrafts } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { DraftRow } from '../../drafts/DraftRow';
import { describeCustomerTerms } from '../shared/describeCustomerTerms';
import { PendingCustomerNotice } from '../shared/PendingCustomerNotice';
import { BrandRow } from './BrandRow';
import { RepeatOrderCard } from './RepeatOrderCard';
import { useStartDraft } from './useStartDraft';

function CategoryDiscountHint({ customer }: { customer: Customer }): ReactElement | null {
  const { getText, formatPercent } = useLocale();
  const categories = useAppSelector(selectCategories);
  const priceMode = useAppSelector((state) => selectSettings(state)?.priceMode);
  const discounts = customer.categoryDiscounts.flatMap(({ categoryId, percent }) => {
    const category = categories.find(({ id }) => id === categoryId);
    return category ? `${category.name} ${formatPercent(parseDecimal(percent))}` : [];
  });
  if (priceMode === 'rates' || discounts.length === 0) return null;
  return (
    <Hint
      icon="tag-outline"
      text={getText('ordering.categoryDiscounts', { discounts: discounts.join(', ') })}
    />
  );
}

function BrandChoices({ customer }: { customer: Customer }): ReactElement {
  const { getText } = useLocale();
  const startDraft = useStartDraft();
  const brands = useAppSelector(selectBrands);
  const openDrafts = useAppSelector(selectDrafts).filter((draft) => draft.customerId === customer.id);
  const { lastOrder } = customer;

  if (brands.length === 0)
    return (
      <StateMessage
        icon="bookmark-multiple-outline"
        title={getText('ordering.noBrands')}
        message={getText('ordering.noBrandsHint')}
      />
    );

  return (
    <ScrollContent>
      <PendingCustomerNotice customer={customer} />
      {openDrafts.length > 0 && (
        <>
          <SectionHeader title={getText('drafts.toResume')} />
          <RowGroup>
            {openDrafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </RowGroup>
        </>
      )}
      {lastOrder && (
        <RepeatOrderCard
          order={lastOrder}
          onRepeat={() => startDraft(customer, { lines: lastOrder.lines })}
        />
      )}
      <SectionHeader title={getText('ordering.chooseBrand')} />
      <RowGroup>
        {brands.map((brand) => (
          <BrandRow
            key={brand.id}
            brand={brand}
            customer={customer}
            onPress={() => startDraft(customer, { brandId: brand.id })}
          />
        ))}
      </RowGroup>
      <CategoryDiscountHint customer={customer} />
      <Hint text={getText('ordering.mixBrands', { zone: getText(`enums.zone.${customer.zone}`) })} />
    </ScrollContent>
  );
}

export function BrandPickerScreen({ route }: StackScreenProps<'BrandPicker'>): ReactElement {
  const locale = useLocale();
  const customer = useAppSelector((state) => selectCustomer(state, route.params.customerId));
  return (
    <Screen
      title={customer?.company ?? locale.getText('orders.newOrder')}
      subtitle={customer && describeCustomerTerms(customer, locale)}
    >
      <CatalogGate>{customer && <BrandChoices customer={customer} />}</CatalogGate>
    </Screen>
  );
}
