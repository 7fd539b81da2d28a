import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DeleteButton } from '../../components/DeleteButton';
import { useFilePicker } from '../../components/files/useFilePicker';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/layout/QueryContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Fill, Row } from '../../components/layout/Stack';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WriteButton } from '../../components/WriteButton';
import { buildFileName, convertToMebibytes, MAX_DOCUMENT_BYTES, PDF_MIME_TYPE } from '../../domain/media';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import { useDeleteDocumentMutation, useDocumentsQuery } from '../../queries/documents';
import { useShareFileMutation } from '../../queries/files';
import type { BrandDocument } from '../../services/api/schema';
import type { LocalFile } from '../../services/device/files';
import { radii } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { DocumentSheet } from './DocumentSheet';

function DocumentRow({ document }: { document: BrandDocument }): ReactElement {
  const { colors } = useAppTheme();
  const { getText, formatNumber } = useLocale();
  const isAdmin = useIsAdmin();
  const showErrorToast = useErrorToast();
  const shareMutation = useShareFileMutation();
  const deleteMutation = useDeleteDocumentMutation(document.brandId);
  const { title } = document;

  function openDocument(): void {
    shareMutation.mutate(
      { path: document.fileUrl, fileName: buildFileName(title, 'pdf'), mimeType: PDF_MIME_TYPE },
      { onError: showErrorToast },
    );
  }

  return (
    <Row>
      <Touchable
        aria-label={getText('brands.documents.open', { title })}
        disabled={shareMutation.isPending}
        onPress={openDocument}
        style={styles.openButton}
      >
        <Row gap={12}>
          <View style={[styles.iconFrame, { backgroundColor: colors.input }]}>
            {shareMutation.isPending ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="file-document-outline" size={24} />
            )}
          </View>
          <Fill>
            <Text variant="item" numberOfLines={2}>
              {title}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
            >{`${getText(`brands.documents.types.${document.type}`)} · ${formatNumber(convertToMebibytes(document.sizeBytes))} MB`}</Text>
          </Fill>
        </Row>
      </Touchable>
      {isAdmin && (
        <DeleteButton
          label={getText('brands.documents.delete', { title })}
          confirmation={{
            title: getText('brands.documents.deleteTitle', { title }),
            message: getText('brands.documents.deleteMessage'),
          }}
          onDelete={() => deleteMutation.mutateAsync(document.id)}
        />
      )}
    </Row>
  );
}

export function DocumentsSection({ brandId }: { brandId: number }): ReactElement {
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  const query = useDocumentsQuery(brandId);
  const pickFile = useFilePicker({ maxBytes: MAX_DOCUMENT_BYTES, mimeType: PDF_MIME_TYPE });
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  const chooseFile = (): void => void pickFile().then(setPickedFile);

  return (
    <>
      <Divider />
      <SectionHeader title={getText('brands.documents.title')}>
        {isAdmin && (
          <WriteButton
            variant="text"
            icon="plus"
            label={getText('brands.documents.add')}
            onPress={chooseFile}
          />
        )}
      </SectionHeader>
      <QueryContent query={query}>
        {(documents) =>
          documents.length === 0 ? (
            <Text color="secondaryText">{getText('brands.documents.empty')}</Text>
          ) : (
            documents.map((document) => <DocumentRow key={document.id} document={document} />)
          )
        }
      </QueryContent>
      {pickedFile && isAdmin && (
        <DocumentSheet
          key={pickedFile.uri}
          brandId={brandId}
          file={pickedFile}
          onChooseAnother={chooseFile}
          onClose={() => setPickedFile(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  openButton: { flex: 1 },
  iconFrame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
