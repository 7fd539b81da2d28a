import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** The placeholder lies under the image, so it also shows while the image loads or is out of reach. */
export function BannerImage({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name="image-outline" size={44} color="outline" />
      {uri !== '' && <Image source={{ uri }} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
}));
