import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Fill, Row } from '../../../components/layout/Stack';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { showToast } from '../../../components/overlays/toast';
import { PhotoSourceButtons } from '../../../components/photos/PhotoSourceButtons';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Text } from '../../../components/Text';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../../domain/media';
import { useLocale } from '../../../locales/LocaleProvider';
import type { LocalFile } from '../../../services/device/files';
import { EmptyPhotoTile, PhotoTile } from './PhotoTile';
import { ReorderSheet } from './ReorderSheet';
import type { Gallery, GalleryPhoto } from './useGallery';

const SOURCE_BUTTON_MIN_WIDTH = 102;

interface PhotoGalleryProps {
  gallery: Gallery;
  /** Set while the product is being saved. */
  isLocked: boolean;
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotoGallery({ gallery, isLocked, onBusyChange }: PhotoGalleryProps): ReactElement {
  const { getText } = useLocale();
  const { fontScale } = useWindowDimensions();
  const requestConfirmation = useConfirmation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const { photos } = gallery;
  const remainingCount = MAX_PRODUCT_IMAGE_COUNT - photos.length;
  const startReordering = photos.length > 1 && !isLocked ? () => setIsReordering(true) : undefined;

  // Some Android pickers ignore the selection limit.
  function addPhotos(files: LocalFile[]): void {
    gallery.addPhotos(files.slice(0, remainingCount));
    if (files.length > remainingCount)
      showToast({ title: getText('photos.tooMany', { max: MAX_PRODUCT_IMAGE_COUNT }), isError: true });
  }

  async function confirmRemoval(photo: GalleryPhoto): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('photos.removeTitle'),
      message: getText('photos.removeMessage'),
      confirmLabel: getText('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) gallery.removePhoto(photo);
  }

  return (
    <Column gap={10}>
      <Row>
        <Fill>
          <Text variant="label" color="secondaryText">
            {getText('photos.heading', { number: photos.length, max: MAX_PRODUCT_IMAGE_COUNT })}
          </Text>
        </Fill>
        {startReordering && (
          <Button
            variant="text"
            icon="swap-horizontal"
            label={getText('photos.reorder')}
            onPress={startReordering}
            style={styles.reorderButton}
          />
        )}
      </Row>
      <Row style={styles.tiles}>
        {photos.length === 0 && <EmptyPhotoTile />}
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            index={index}
            isLocked={isLocked}
            onOpen={() => setViewedIndex(index)}
            onReorder={startReordering}
            onRemove={() => void confirmRemoval(photo)}
          />
        ))}
        {remainingCount > 0 && (
          <Row gap={6} style={[styles.sourceButtons, { flexBasis: SOURCE_BUTTON_MIN_WIDTH * fontScale }]}>
            <PhotoSourceButtons
              maxCount={remainingCount}
              isDisabled={isLocked}
              onPick={addPhotos}
              onBusyChange={onBusyChange}
            />
          </Row>
        )}
      </Row>
      {viewedIndex !== null && (
        <PhotoViewer
          uris={photos.map(({ uri }) => uri)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
      {isReordering && <ReorderSheet gallery={gallery} onClose={() => setIsReordering(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  sourceButtons: { flexGrow: 1, flexWrap: 'wrap', maxWidth: 400 },
  reorderButton: { marginVertical: -10, marginRight: -8 },
});
