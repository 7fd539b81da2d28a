import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stack';
import { Overlay } from '../overlays/Overlay';
import { Text } from '../Text';
import { useViewerGestures } from './useViewerGestures';

interface PhotoViewerProps {
  uris: string[];
  initialIndex: number;
  onClose: () => void;
}

function ViewerContent({ uris, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const { gesture, pagerStyle, zoomStyle } = useViewerGestures({
    width,
    height,
    index,
    photoCount: uris.length,
    onIndexChange: setIndex,
  });
  const position = getText('photos.position', { number: index + 1, total: uris.length });

  function renderPage(uri: string, pageIndex: number): ReactElement | null {
    if (Math.abs(pageIndex - index) > 1) return null;
    return (
      <View
        key={pageIndex}
        aria-hidden={pageIndex !== index}
        style={[styles.page, { left: pageIndex * width, width }]}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={position}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    );
  }

  return (
    <View
      role="dialog"
      aria-label={getText('photos.viewer')}
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.pager, { width: width * uris.length }, pagerStyle]}>
            {uris.map(renderPage)}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        color="onInverse"
        label={getText('photos.closeViewer')}
        onPress={onClose}
        style={[styles.control, { top: insets.top + 8, left: insets.left + PAGE_PADDING }]}
      />
      {uris.length > 1 && (
        <Row style={[styles.control, styles.pageControl, { bottom: insets.bottom + PAGE_PADDING }]}>
          <IconButton
            icon="chevron-left"
            color="onInverse"
            label={getText('photos.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text aria-live="polite" weight="semibold" color="onInverse" isNumeric>
            {position}
          </Text>
          <IconButton
            icon="chevron-right"
            color="onInverse"
            label={getText('photos.next')}
            isDisabled={index === uris.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

/** Shows photos full screen while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  fill: { flex: 1 },
  pager: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  control: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.inverse },
  pageControl: { alignSelf: 'center' },
}));
