import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Hint } from '../../components/Hint';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/Notice';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { Text } from '../../components/Text';
import { applyZoneChange } from '../../domain/allowedZones';
import { ZONES } from '../../domain/enums';
import { isZoneAllowed } from '../../domain/zones';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { usePendingZoneChanges, useZoneChangeMutation } from '../../queries/customers';
import type { Customer } from '../../services/api/schema';

const CHIP_MIN_WIDTH = 125;

export function AllowedZonesCard({ customer }: { customer: Customer }): ReactElement {
  const { getText } = useLocale();
  const { fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const mutation = useZoneChangeMutation(customer.id);
  const allowedZones = usePendingZoneChanges(customer.id).reduce(applyZoneChange, customer.allowedZones);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="item">
        {getText('customers.allowedZones')}
      </Text>
      <View style={styles.grid}>
        {ZONES.map((zone) => (
          <View key={zone} style={[styles.cell, { flexBasis: CHIP_MIN_WIDTH * fontScale }]}>
            <Chip
              role="checkbox"
              label={getText(`enums.zone.${zone}`)}
              isSelected={allowedZones.includes(zone)}
              isDisabled={!isOnline}
              onPress={() =>
                mutation.mutateAsync({ zone, isAllowed: !allowedZones.includes(zone) }).catch(showError)
              }
            />
          </View>
        ))}
      </View>
      {allowedZones.length === 0 && <Hint text={getText('customers.allZonesAllowed')} />}
      {!isZoneAllowed(customer.zone, allowedZones) && (
        <Notice
          tone="warning"
          title={getText('customers.ownZoneExcluded', { zone: getText(`enums.zone.${customer.zone}`) })}
          message={getText('customers.ownZoneExcludedHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  cell: { flexGrow: 1 },
});
