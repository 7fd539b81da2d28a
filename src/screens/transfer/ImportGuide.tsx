import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import type { TransferResource } from '../../services/api/transfer';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** The columns that a new record needs, with two rows of example values. */
function ExampleSheet({ resource }: { resource: TransferResource }): ReactElement {
  const styles = useStyles();
  const { getText, formatDecimalInput } = useLocale();
  const columnsByResource = {
    products: [
      ['sku', ['VL-1020', 'MB-4220']],
      ['name', ['Picual 2 L', 'Bonito']],
      ['brand', ['Valdeluna', 'Brea']],
      ['price', ['20.00', '8.75'].map(formatDecimalInput)],
    ],
    customers: [
      ['customerCode', ['C-001', 'C-002']],
      ['name', ['Brais', 'Inés']],
      ['company', ['Bar Sol', 'El Candil']],
      ['zone', [getText('enums.zone.peninsula'), getText('enums.zone.ceuta_melilla')]],
    ],
  } as const;

  return (
    <ScrollView horizontal style={styles.sheet} contentContainerStyle={styles.grow}>
      {columnsByResource[resource].map(([column, values], index) => (
        <View key={column} accessible style={[styles.grow, index > 0 && styles.dividedColumn]}>
          <Text variant="caption" weight="bold" style={[styles.cell, styles.heading]}>
            {getText(`importReport.columns.${column}`)}
          </Text>
          {values.map((value) => (
            <View key={value} style={[styles.cell, styles.dividedCell]}>
              <Text variant="caption" color="secondaryText">
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

export function ImportGuide({ resource }: { resource: TransferResource }): ReactElement {
  const { getText } = useLocale();
  return (
    <Card>
      <Column gap={2}>
        <Text role="heading" variant="item">
          {getText('transfer.guide.title')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {getText('transfer.guide.format')}
        </Text>
      </Column>
      <ExampleSheet resource={resource} />
      <Hint icon="plus-circle-outline" text={getText(`transfer.guide.optionalColumns.${resource}`)} />
      <Hint icon="swap-horizontal" text={getText(`transfer.guide.matching.${resource}`)} />
      <Hint icon="eye-outline" text={getText('transfer.guide.preview')} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { borderWidth: 1, borderColor: colors.divider, borderRadius: radii.input },
  grow: { flexGrow: 1 },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.divider },
  cell: { paddingHorizontal: 6, paddingVertical: 7 },
  heading: { backgroundColor: colors.input },
  dividedCell: { borderTopWidth: 1, borderColor: colors.divider },
}));
