import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import {
  selectBrands,
  selectCustomers,
  selectIsCatalogReady,
  selectProducts,
} from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

const STEPS = [
  { name: 'brand', routeName: 'BrandEditor' },
  { name: 'product', routeName: 'ProductEditor' },
  { name: 'customer', routeName: 'CustomerEditor' },
  { name: 'order', routeName: 'CustomerPicker' },
] as const;

/** A checklist that leads from an empty store to its first order, and then disappears. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  const isCatalogReady = useAppSelector(selectIsCatalogReady);
  const isDone = {
    brand: useAppSelector((state) => selectBrands(state).length > 0),
    product: useAppSelector((state) => selectProducts(state).length > 0),
    customer: useAppSelector((state) => selectCustomers(state).length > 0),
    order: useAppSelector((state) => selectCustomers(state).some(({ lastOrder }) => lastOrder !== null)),
  };
  const doneCount = STEPS.filter(({ name }) => isDone[name]).length;
  if (!isCatalogReady || doneCount === STEPS.length) return null;

  function renderStep({ name, routeName }: (typeof STEPS)[number]): ReactElement {
    if (isDone[name])
      return (
        <ListRow
          key={name}
          title={getText(`firstSteps.${name}.done`)}
          leading={<Icon name="check-circle" size={26} />}
        />
      );
    const needsAdmin = name === 'brand' && !isAdmin;
    return (
      <ListRow
        key={name}
        title={getText(`firstSteps.${name}.title`)}
        subtitle={getText(needsAdmin ? 'errors.forbidden' : `firstSteps.${name}.hint`)}
        leading={<Icon name="circle-outline" size={26} color="outline" />}
        onPress={needsAdmin ? undefined : () => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Column>
      <SectionHeader title={getText('firstSteps.title')}>
        <Text variant="label" color="mutedText">
          {getText('firstSteps.progress', { doneCount, total: STEPS.length })}
        </Text>
      </SectionHeader>
      <RowGroup>{STEPS.map(renderStep)}</RowGroup>
    </Column>
  );
}
