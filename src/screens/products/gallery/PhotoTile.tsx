import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocale } from '../../../locales/LocaleProvider';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import type { GalleryPhoto } from './useGallery';

interface PhotoTileProps {
  photo: GalleryPhoto;
  index: number;
  isLocked: boolean;
  onOpen: () => void;
  onReorder: (() => void) | undefined;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  index,
  isLocked,
  onOpen,
  onReorder,
  onRemove,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { getText, formatPercent } = useLocale();
  const values = { number: index + 1 };
  const percent = Math.floor((photo.progress ?? 0) * 100);

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={getText('photos.open', values)}
        onPress={onOpen}
        onLongPress={onReorder}
        style={StyleSheet.absoluteFill}
      >
        <Image source={{ uri: photo.thumbnailUri }} contentFit="cover" style={StyleSheet.absoluteFill} />
      </Touchable>
      {(index === 0 || photo.hasFailed) && (
        <View style={[styles.tag, photo.hasFailed && styles.failedTag]}>
          <Text variant="caption" weight="semibold" color={photo.hasFailed ? 'onError' : 'onInverse'}>
            {getText(photo.hasFailed ? 'photos.notSent' : 'photos.main')}
          </Text>
        </View>
      )}
      {photo.progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={getText('photos.uploading', values)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[StyleSheet.absoluteFill, styles.centered, styles.progress]}
        >
          <Text weight="bold" color="onInverse" isNumeric>
            {formatPercent(percent * 100)}
          </Text>
        </View>
      )}
      {!isLocked && (
        <Touchable
          aria-label={getText('photos.remove', values)}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="text" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export function EmptyPhotoTile(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.centered]}>
      <Icon name="package-variant-closed" size={36} color="outline" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 76,
    height: 94,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  tag: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderTopRightRadius: radii.input,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
  failedTag: { backgroundColor: colors.error },
  progress: { backgroundColor: colors.backdrop },
  removeButton: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 4,
  },
  removeIcon: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
