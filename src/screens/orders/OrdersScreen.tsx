import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import type { Option } from '../../components/Option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../locales/LocaleProvider';
import type { OrdersSegment, TabScreenProps } from '../../navigation/types';
import { selectDraftCount } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { PAGE_PADDING } from '../../theme/metrics';
import { DraftList } from '../drafts/DraftList';
import { OrderList } from './OrderList';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

export function OrdersScreen({ route, navigation: tabNavigation }: TabScreenProps<'Orders'>): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const draftCount = useAppSelector(selectDraftCount);
  const { segment = 'orders', date } = route.params ?? {};
  const segments: Option<OrdersSegment>[] = [
    { value: 'orders', label: getText('navigation.orders') },
    { value: 'drafts', label: appendCount(getText('drafts.title'), draftCount) },
  ];

  return (
    <Screen
      title={getText('navigation.orders')}
      leading={null}
      actions={
        <Button
          isCompact
          icon="plus"
          label={getText('orders.newOrder')}
          onPress={() => navigation.navigate('CustomerPicker')}
        />
      }
    >
      <SegmentedControl
        options={segments}
        value={segment}
        onChange={(value) => tabNavigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'orders' && (
        <OrderList key={date} date={date} onClearDate={() => tabNavigation.setParams({ date: undefined })} />
      )}
      {segment === 'drafts' && <DraftList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: PAGE_PADDING, marginBottom: 4 } });
