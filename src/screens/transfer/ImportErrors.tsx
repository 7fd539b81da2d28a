import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import type { FieldError, Problem } from '../../services/api/schema';
import { describeColumn, describeImportError } from './importText';
import { ReportSection } from './ReportSection';

export function ImportErrors({ problem }: { problem: Problem }): ReactElement {
  const locale = useLocale();
  const { getText } = locale;

  function renderError(error: FieldError): ReactElement {
    const row = error.rowNumber && getText('transfer.row', { number: error.rowNumber });
    return (
      <ListRow title={[row, describeColumn(error.field, locale)].filter(Boolean).join(' · ')}>
        <Text color="secondaryText">{describeImportError(error, locale)}</Text>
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
        rows={problem.errors ?? []}
        totalCount={problem.errorCount}
        renderRow={renderError}
      />
    </>
  );
}
