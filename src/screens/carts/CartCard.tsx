import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Fill, Row } from '../../components/layout/Stack';
import { StripedCard } from '../../components/layout/StripedCard';
import { Notice } from '../../components/Notice';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import type { AbandonedCart } from '../../services/api/schema';
import { CartLines } from './CartLines';
import { useCompleteCart } from './useCompleteCart';

function LaterOrderNotice({ orderId }: { orderId: number }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <Notice
      tone="warning"
      title={getText('carts.orderedSince', { number: orderId })}
      action={
        <Button
          variant="text"
          label={getText('common.view')}
          accessibilityLabel={getText('carts.viewOrder', { number: orderId })}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      }
    />
  );
}

export function CartCard({ cart }: { cart: AbandonedCart }): ReactElement {
  const navigation = useNavigation();
  const { getText, formatMoney, formatDateTime } = useLocale();
  const { hasDraft, isSyncing, completeCart } = useCompleteCart(cart);

  return (
    <StripedCard tone={cart.laterOrderId === null ? 'brand' : 'warning'}>
      <Touchable onPress={() => navigation.navigate('CustomerDetail', { customerId: cart.customerId })}>
        <Row>
          <Fill>
            <Text variant="item" numberOfLines={2}>
              {cart.customerCompany}
            </Text>
          </Fill>
          <Text variant="item" weight="bold" isNumeric>
            {formatMoney(parseDecimal(cart.value))}
          </Text>
        </Row>
        <Text
          color="secondaryText"
          numberOfLines={2}
        >{`${cart.customerName} · ${getText('orders.lineCount', { count: cart.lines.length })}`}</Text>
      </Touchable>
      {hasDraft && (
        <Row>
          <StatusBadge
            tone="neutral"
            icon="file-document-edit-outline"
            label={getText('carts.draftStarted')}
          />
        </Row>
      )}
      {cart.laterOrderId !== null && <LaterOrderNotice orderId={cart.laterOrderId} />}
      <CartLines cart={cart} />
      <Divider />
      <Row>
        <Fill>
          <Text variant="caption" color="mutedText">
            {getText('carts.lastActivity')}
          </Text>
          <Text variant="label">{formatDateTime(cart.lastActivity)}</Text>
        </Fill>
        <Button
          isCompact
          variant="tonal"
          label={getText('carts.complete')}
          accessibilityLabel={getText('carts.completeFor', { name: cart.customerCompany })}
          isLoading={isSyncing}
          onPress={completeCart}
        />
      </Row>
    </StripedCard>
  );
}
