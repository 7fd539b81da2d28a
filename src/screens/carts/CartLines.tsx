import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Fill, Row } from '../../components/layout/Stack';
import { VirtualList } from '../../components/lists/VirtualList';
import { Sheet } from '../../components/overlays/Sheet';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import type { AbandonedCart, CartLine } from '../../services/api/schema';

const PREVIEW_LINE_COUNT = 3;

function CartLineRow({ line }: { line: CartLine }): ReactElement {
  const { formatMoney, formatNumber } = useLocale();
  return (
    <Row gap={10} style={styles.line}>
      <ProductThumbnail productId={line.productId} size={36} />
      <Fill>
        <Text weight="medium" numberOfLines={2}>
          {line.name}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
        >{`${formatNumber(line.qty)} × ${formatMoney(parseDecimal(line.unitPrice))}`}</Text>
      </Fill>
      <Text isNumeric>{formatMoney(parseDecimal(line.lineTotal))}</Text>
    </Row>
  );
}

/** Shows the first lines of a cart, and all of them in a sheet. */
export function CartLines({ cart: { lines, customerCompany } }: { cart: AbandonedCart }): ReactElement {
  const { getText } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      {lines.slice(0, PREVIEW_LINE_COUNT).map((line) => (
        <CartLineRow key={line.productId} line={line} />
      ))}
      {lines.length > PREVIEW_LINE_COUNT && (
        <Button
          variant="text"
          label={getText('carts.showAllLines', { count: lines.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet hasList title={customerCompany} onClose={() => setIsSheetOpen(false)}>
          <VirtualList
            data={lines}
            keyExtractor={(line) => String(line.productId)}
            renderItem={({ item }) => <CartLineRow line={item} />}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 4 } });
