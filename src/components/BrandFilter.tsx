import { type ReactElement, useState } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { selectBrands } from '../store/catalog/selectors';
import { useAppSelector } from '../store/hooks';
import { MenuChip } from './Chip';
import { OptionSheet } from './overlays/OptionSheet';

interface BrandFilterProps {
  /** Null for all brands. */
  brandId: number | null;
  onChange: (brandId: number | null) => void;
}

export function BrandFilter({ brandId, onChange }: BrandFilterProps): ReactElement {
  const { getText } = useLocale();
  const brands = useAppSelector(selectBrands);
  const [isOpen, setIsOpen] = useState(false);
  const allBrandsLabel = getText('ordering.allBrands');
  const label = brands.find(({ id }) => id === brandId)?.name ?? allBrandsLabel;

  return (
    <>
      <MenuChip
        label={label}
        accessibilityLabel={getText('ordering.brandFilter', { name: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={getText('ordering.chooseBrand')}
          options={[
            { value: null, label: allBrandsLabel },
            ...brands.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={brandId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
