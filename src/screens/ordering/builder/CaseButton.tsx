import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Product } from '../../../services/api/schema';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { useLineEditor } from '../shared/useLineEditor';

interface CaseButtonProps {
  draftId: string;
  product: Product;
}

export const CaseButton = memo(function CaseButton({
  draftId,
  product,
}: CaseButtonProps): ReactElement | null {
  const styles = useStyles();
  const { getText } = useLocale();
  const { addQty } = useLineEditor(draftId);
  const { name, unitsPerCase } = product;
  if (unitsPerCase === null) return null;

  return (
    <Touchable
      aria-label={getText('ordering.addCaseOf', { name, units: unitsPerCase })}
      onPress={() => addQty(product, unitsPerCase)}
    >
      <View style={styles.pill}>
        <Text variant="caption" weight="semibold" color="primary">
          {getText('ordering.addCase', { units: unitsPerCase })}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
