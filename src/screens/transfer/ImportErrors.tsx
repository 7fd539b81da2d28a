import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import type { Problem } from '../../services/api/schema';
import { type ErrorGroup, formatRowRanges, groupErrors } from './errorGroups';
import { describeColumn, describeImportError } from './importText';
import { ReportSection } from './ReportSection';

export function ImportErrors({ problem }: { problem: Problem }): ReactElement {
  const locale = useLocale();
  const { getText } = locale;
  const { errors = [], errorCount } = problem;

  function renderGroup({ firstError, rowNumbers }: ErrorGroup): ReactElement {
    const count = rowNumbers.length;
    const rows =
      firstError.rowNumber && getText('transfer.errorRows', { count, number: firstError.rowNumber });
    return (
      <ListRow title={[rows, describeColumn(firstError.field, locale)].filter(Boolean).join(' · ')}>
        <Text color="secondaryText">{describeImportError(firstError, locale)}</Text>
        {count > 1 && (
          <Text variant="caption" weight="semibold" color="mutedText">
            {getText('transfer.rowRanges', { ranges: formatRowRanges(rowNumbers) })}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <Notice
        tone="danger"
        title={getText('transfer.refusedTitle')}
        message={getText('transfer.refusedMessage')}
      />
      <ReportSection
        title={getText('transfer.toFix')}
        rows={groupErrors(errors)}
        listedCount={errors.length}
        totalCount={errorCount}
        renderRow={renderGroup}
      />
    </>
  );
}
