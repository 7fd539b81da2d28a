import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { resolveMinimumCents } from '../../../domain/totals';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Brand, Customer } from '../../../services/api/schema';
import { selectPricingRules, selectRates } from '../../../store/catalog/selectors';
import { useAppSelector } from '../../../store/hooks';

interface BrandRowProps {
  brand: Brand;
  customer: Customer;
  onPress: () => void;
}

export function BrandRow({ brand, customer, onPress }: BrandRowProps): ReactElement {
  const { getText, formatMoney, formatPercent } = useLocale();
  const rules = useAppSelector((state) => selectPricingRules(state, customer.id));
  const rate = useAppSelector((state) => selectRates(state).find(({ id }) => id === customer.rateId));
  const minimumCents = resolveMinimumCents(brand, customer.zone);

  function describeTerms(): string {
    if (rules?.priceMode === 'rates')
      return rate ? getText('ordering.rate', { name: rate.name }) : getText('orders.priceSource.list');
    const basisPoints = rules?.discountByBrandId.get(brand.id);
    return basisPoints
      ? getText('ordering.discount', { percent: formatPercent(basisPoints) })
      : getText('ordering.noDiscount');
  }

  return (
    <ListRow
      title={brand.name}
      leading={<Avatar name={brand.name} shape="square" size={48} />}
      onPress={onPress}
      trailing={
        <View>
          {minimumCents > 0 && (
            <Text weight="semibold" align="right" isNumeric>
              {formatMoney(minimumCents)}
            </Text>
          )}
          <Text variant="caption" color="mutedText" align="right">
            {getText(minimumCents > 0 ? 'ordering.minimum' : 'ordering.noMinimum')}
          </Text>
        </View>
      }
    >
      <Text variant="label" weight="medium" color="primary">
        {describeTerms()}
      </Text>
    </ListRow>
  );
}
