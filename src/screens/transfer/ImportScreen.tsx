import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { UploadProgress } from '../../components/files/UploadProgress';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StateMessage } from '../../components/layout/StateMessage';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { WriteButton } from '../../components/WriteButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useIsAdmin } from '../../queries/adminAccess';
import { useSession } from '../../session/SessionProvider';
import { ImportErrors } from './ImportErrors';
import { ImportGuide } from './ImportGuide';
import { ImportCounts, ImportPreview } from './ImportPreview';
import { ProductImportOptions } from './ProductImportOptions';
import { TransferGate } from './TransferGate';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route, navigation }: StackScreenProps<'Import'>): ReactElement {
  const { resource } = route.params;
  const { getText, formatNumber } = useLocale();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const { connection } = useSession();
  const flow = useImportFlow(resource);
  const { file, preview, result, progress } = flow;
  const title = getText(`transfer.importTitle.${resource}`);

  function renderFooter(): ReactElement {
    if (progress !== null) return <UploadProgress progress={progress} />;
    if (flow.requestError)
      return (
        <SaveFooter
          error={flow.requestError}
          label={getText('transfer.checkAgain')}
          onPress={flow.retryPreview}
        />
      );
    if (!preview)
      return (
        <WriteButton
          icon="folder-open-outline"
          label={getText('transfer.chooseFile')}
          onPress={flow.chooseFile}
        />
      );
    const count = preview.createdCount + preview.updatedCount;
    const label =
      count > 0
        ? getText(`transfer.confirm.${resource}`, { count, number: formatNumber(count) })
        : getText('transfer.nothingToImport');
    return <WriteButton label={label} isDisabled={count === 0} onPress={flow.confirmImport} />;
  }

  if (result) {
    return (
      <Screen title={title} footer={<Button label={getText('common.done')} onPress={navigation.goBack} />}>
        <ScrollContent>
          <StateMessage
            icon="check"
            title={getText('transfer.doneTitle')}
            message={getText('transfer.doneMessage')}
          />
          <ImportCounts report={result} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={isAdmin && !connection.demo && renderFooter()}>
      <TransferGate>
        <ScrollContent>
          {file ? (
            <RowGroup>
              <ListRow
                title={file.name}
                subtitle={preview && getText('transfer.previewHint')}
                leading={<Icon name="file-table-outline" />}
                trailing={
                  <WriteButton
                    variant="text"
                    label={getText('common.change')}
                    isDisabled={progress !== null}
                    onPress={flow.chooseFile}
                  />
                }
              />
            </RowGroup>
          ) : (
            <ImportGuide resource={resource} />
          )}
          {file && resource === 'products' && (
            <ProductImportOptions
              params={flow.params}
              onChange={flow.changeParams}
              isDisabled={progress !== null || !isOnline}
            />
          )}
          {flow.isUnconfirmed && (
            <Notice
              tone="warning"
              title={getText('transfer.unconfirmedTitle')}
              message={getText('transfer.unconfirmedMessage')}
            />
          )}
          {flow.fileProblem && <ImportErrors problem={flow.fileProblem} />}
          {preview && <ImportPreview report={preview} />}
        </ScrollContent>
      </TransferGate>
    </Screen>
  );
}
