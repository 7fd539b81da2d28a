import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { Fill, Row } from '../../../components/layout/Stack';
import { MoveButtons } from '../../../components/MoveButtons';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/LocaleProvider';
import { radii } from '../../../theme/metrics';
import type { Gallery } from './useGallery';

export function ReorderSheet({ gallery, onClose }: { gallery: Gallery; onClose: () => void }): ReactElement {
  const { getText } = useLocale();
  return (
    <Sheet
      title={getText('photos.reorderTitle')}
      onClose={onClose}
      footer={<Button label={getText('common.done')} onPress={onClose} />}
    >
      <Hint text={getText('photos.reorderHint')} />
      {gallery.photos.map((photo, index) => {
        const name = getText('photos.position', { number: index + 1, total: gallery.photos.length });
        return (
          <Row key={photo.key} gap={12}>
            <Image source={{ uri: photo.thumbnailUri }} contentFit="cover" style={styles.thumbnail} />
            <Fill>
              <Text variant="item">{index === 0 ? getText('photos.main') : name}</Text>
            </Fill>
            <MoveButtons
              itemName={name}
              index={index}
              itemCount={gallery.photos.length}
              onMove={gallery.movePhoto}
            />
          </Row>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.card } });
