import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { IconButton } from '../IconButton';

/** An editor passes `isClose`, which shows a cross in place of the arrow. */
export function BackButton({ isClose }: { isClose?: boolean }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <IconButton
      icon={isClose ? 'close' : 'arrow-left'}
      label={getText(isClose ? 'common.close' : 'common.back')}
      onPress={navigation.goBack}
      style={styles.button}
    />
  );
}

/** For a screen under More. A tablet opens it from the side menu, so there it has no back button. */
export function MenuBackButton(): ReactElement | null {
  return useIsTablet() ? null : <BackButton />;
}

const styles = StyleSheet.create({ button: { marginLeft: -10, marginRight: -4 } });
