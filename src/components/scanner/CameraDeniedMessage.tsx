import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';

export function CameraDeniedMessage(): ReactElement {
  const { getText } = useLocale();
  return (
    <Column gap={12} style={styles.message}>
      <Icon name="camera-off-outline" size={40} color="inverseAction" />
      <Text variant="item" color="onInverse" align="center">
        {getText('scanner.cameraDenied')}
      </Text>
      <Button
        isCompact
        label={getText('common.openSystemSettings')}
        onPress={() => void Linking.openSettings()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1, overflow: 'hidden', alignItems: 'center', maxWidth: 320 },
});
