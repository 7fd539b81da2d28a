import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import type { FieldChange, ImportReport } from '../../services/api/schema';
import { describeColumn, describeValue } from './importText';
import { ReportSection } from './ReportSection';

const COLLAPSED_COLUMN_COUNT = 3;

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { getText, formatNumber } = useLocale();

  function renderCount(outcome: 'created' | 'updated' | 'unchanged' | 'skipped'): ReactElement {
    const label = getText(`transfer.${outcome}`);
    const count = report[`${outcome}Count`];
    return (
      <View accessible aria-label={`${label}: ${count}`} style={styles.count}>
        <Text variant="title" isNumeric>
          {formatNumber(count)}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    );
  }

  return (
    <SummaryCard style={styles.counts}>
      <Row style={styles.pair}>
        {renderCount('created')}
        {renderCount('updated')}
      </Row>
      <Row style={styles.pair}>
        {renderCount('unchanged')}
        {renderCount('skipped')}
      </Row>
    </SummaryCard>
  );
}

function ChangeLine({ field, oldValue, newValue }: FieldChange): ReactElement {
  const locale = useLocale();
  return (
    <Text color="secondaryText">
      {`${describeColumn(field, locale)}: ${describeValue(field, oldValue, locale)} → `}
      <Text weight="bold">{describeValue(field, newValue, locale)}</Text>
    </Text>
  );
}

/** A WooCommerce export has dozens of ignored columns, so the list starts collapsed. */
function IgnoredColumns({ names }: { names: string[] }): ReactElement {
  const { getText } = useLocale();
  const [isExpanded, setIsExpanded] = useState(names.length <= COLLAPSED_COLUMN_COUNT);
  return (
    <Notice
      tone="warning"
      title={getText('transfer.ignoredColumns', { count: names.length })}
      message={isExpanded ? names.join(', ') : `${names.slice(0, COLLAPSED_COLUMN_COUNT).join(', ')}…`}
      action={
        !isExpanded && (
          <Button variant="text" label={getText('common.view')} onPress={() => setIsExpanded(true)} />
        )
      }
    />
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactElement {
  const { getText } = useLocale();
  const describeRow = ({ rowNumber, key }: { rowNumber: number; key?: string }): string =>
    [getText('transfer.row', { number: rowNumber }), key].filter(Boolean).join(' · ');

  return (
    <>
      <ImportCounts report={report} />
      {report.ignoredColumns.length > 0 && <IgnoredColumns names={report.ignoredColumns} />}
      <ReportSection
        title={getText('transfer.updated')}
        rows={report.updated}
        totalCount={report.updatedCount}
        renderRow={(row) => (
          <ListRow title={row.name} subtitle={describeRow(row)}>
            {row.changes.map((change) => (
              <ChangeLine key={change.field} {...change} />
            ))}
          </ListRow>
        )}
      />
      <ReportSection
        title={getText('transfer.created')}
        rows={report.created}
        totalCount={report.createdCount}
        renderRow={(row) => <ListRow title={row.name} subtitle={describeRow(row)} />}
      />
      <ReportSection
        title={getText('transfer.skipped')}
        rows={report.skipped}
        totalCount={report.skippedCount}
        renderRow={(row) => (
          <ListRow title={describeRow(row)}>
            <Text color="secondaryText">{getText(`importReport.skipReasons.${row.reason}`)}</Text>
          </ListRow>
        )}
      />
      {(['newBrands', 'newCategories', 'newRates'] as const).map((name) => (
        <ReportSection
          key={name}
          title={getText(`transfer.${name}`)}
          rows={report[name]}
          renderRow={(title) => <ListRow title={title} />}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 8 },
  pair: { flexGrow: 1 },
  count: { flexGrow: 1, alignItems: 'center' },
});
