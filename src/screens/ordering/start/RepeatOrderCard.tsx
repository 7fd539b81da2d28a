import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/layout/Card';
import { Fill, Row } from '../../../components/layout/Stack';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { Text } from '../../../components/Text';
import { parseDecimal } from '../../../domain/money';
import { useLocale } from '../../../locales/LocaleProvider';
import type { LastOrder } from '../../../services/api/schema';

const MAX_THUMBNAIL_COUNT = 5;

export function RepeatOrderCard({
  order,
  onRepeat,
}: {
  order: LastOrder;
  onRepeat: () => void;
}): ReactElement {
  const { getText, formatMoney, formatDay } = useLocale();
  const hiddenLineCount = order.lines.length - MAX_THUMBNAIL_COUNT;
  return (
    <SummaryCard>
      <Row>
        <Fill>
          <Text role="heading" variant="section">
            {getText('ordering.repeatLastOrder')}
          </Text>
          <Text variant="caption">{`${formatDay(order.createdAt)} · ${getText('orders.lineCount', { count: order.lines.length })}`}</Text>
        </Fill>
        <Text variant="section" weight="bold" isNumeric>
          {formatMoney(parseDecimal(order.total))}
        </Text>
      </Row>
      <Row>
        {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map(({ productId }) => (
          <ProductThumbnail key={productId} productId={productId} size={44} />
        ))}
        {hiddenLineCount > 0 && <Text variant="label">{`+${hiddenLineCount}`}</Text>}
      </Row>
      <Button isCompact icon="repeat" label={getText('ordering.repeatAtTodaysPrices')} onPress={onRepeat} />
    </SummaryCard>
  );
}
