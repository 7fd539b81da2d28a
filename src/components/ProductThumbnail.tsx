import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../hooks/useMediaUrl';
import { selectProduct } from '../store/catalog/selectors';
import { useAppSelector } from '../store/hooks';
import { createThemedStyles } from '../theme/theme';
import { Icon } from './Icon';

interface ProductThumbnailProps {
  productId: number;
  size: number;
}

/** The placeholder lies under the photo, so it also shows while the photo loads or is out of reach. */
export const ProductThumbnail = memo(function ProductThumbnail({
  productId,
  size,
}: ProductThumbnailProps): ReactElement {
  const styles = useStyles();
  const resolveMediaUrl = useMediaUrl();
  const path = useAppSelector((state) => selectProduct(state, productId)?.images[0]?.thumbnailSrc);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 5 }]}>
      <Icon name="package-variant-closed" size={size / 2} color="outline" />
      {path !== undefined && (
        <Image
          source={{ uri: resolveMediaUrl(path) }}
          recyclingKey={path}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
}));
