import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout/Stack';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WriteButton } from '../../components/WriteButton';
import { parseDecimal } from '../../domain/money';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import type { DiscountTarget } from '../../services/api/customers';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { DiscountSheet } from './DiscountSheet';

/** A brand or a category, with the customer's discount on it if there is one. */
interface DiscountEntry {
  targetId: number;
  name: string;
  percent: string | undefined;
}

interface DiscountRowProps {
  kind: DiscountTarget['kind'];
  name: string;
  percent: string;
  onPress: () => void;
}

function DiscountRow({ kind, name, percent, onPress }: DiscountRowProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const percentText = useLocale().formatPercent(parseDecimal(percent));
  return (
    <Touchable aria-label={`${name}: ${percentText}`} disabled={!isOnline} onPress={onPress}>
      <Row gap={12} style={styles.row}>
        {kind === 'brand' ? (
          <Avatar name={name} shape="square" size={32} />
        ) : (
          <View style={styles.categoryIcon}>
            <Icon name="tag-outline" size={18} />
          </View>
        )}
        <Fill>
          <Text weight="medium">{name}</Text>
        </Fill>
        <View style={styles.percent}>
          <Text variant="item" weight="bold" align="right" isNumeric>
            {percentText}
          </Text>
        </View>
      </Row>
    </Touchable>
  );
}

interface DiscountSectionProps extends Omit<DiscountTarget, 'targetId'> {
  entries: DiscountEntry[];
}

export function DiscountSection({ customerId, kind, entries }: DiscountSectionProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedId, setEditedId] = useState<number | null>(null);
  const editedEntry = entries.find(({ targetId }) => targetId === editedId);
  const unsetEntries = entries.filter(({ percent }) => percent === undefined);

  return (
    <View style={styles.section}>
      <Row>
        <Fill>
          <Text role="heading" variant="item">
            {getText(`customers.discounts.${kind}.title`)}
          </Text>
        </Fill>
        <WriteButton
          variant="text"
          icon="plus"
          label={getText('common.add')}
          accessibilityLabel={getText(`customers.discounts.${kind}.add`)}
          isDisabled={unsetEntries.length === 0}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {entries.map(
        ({ targetId, name, percent }) =>
          percent !== undefined && (
            <DiscountRow
              key={targetId}
              kind={kind}
              name={name}
              percent={percent}
              onPress={() => setEditedId(targetId)}
            />
          ),
      )}
      {unsetEntries.length === entries.length && (
        <Text color="mutedText" style={styles.empty}>
          {getText(`customers.discounts.${kind}.empty`)}
        </Text>
      )}
      {isPickerOpen && (
        <OptionSheet
          title={getText(`customers.discounts.${kind}.choose`)}
          options={unsetEntries.map(({ targetId, name }) => ({ value: targetId, label: name }))}
          onSelect={(targetId) => setEditedId(targetId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedEntry && (
        <DiscountSheet
          target={{ customerId, kind, targetId: editedEntry.targetId }}
          name={editedEntry.name}
          savedPercent={editedEntry.percent}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { paddingLeft: 16, paddingRight: 8, paddingTop: 4, paddingBottom: 8 },
  row: { paddingRight: 8, paddingVertical: 4 },
  categoryIcon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  percent: {
    minWidth: 72,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  empty: { paddingBottom: 6 },
}));
