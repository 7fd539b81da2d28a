import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createScanFilter } from '../../domain/scanFilter';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../Text';
import { CameraDeniedMessage } from './CameraDeniedMessage';
import { ScanFrame } from './ScanFrame';
import { TypeCodeSheet } from './TypeCodeSheet';
import { useCameraPermission } from './useCameraPermission';

interface BarcodeScannerProps {
  /** Called once for each code that enters the frame or is typed. */
  onScan: (code: string) => void;
  onClose: () => void;
  /** The content of the card under the camera. */
  children: ReactNode;
}

/** A full-screen camera that scans continuously. */
export function BarcodeScanner({ onScan, onClose, children }: BarcodeScannerProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const { barcodeCamera } = useServices();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isVisible = useIsInteractive() && isFocused;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  function handleCodeDetected(code: string): void {
    if (isNewScan(code, Date.now()) && !isTyping) onScan(code);
  }

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      {isVisible && <StatusBar style="light" />}
      {isVisible && permission === 'granted' && (
        <barcodeCamera.Preview isTorchOn={isTorchOn} onCodeDetected={handleCodeDetected} />
      )}
      <Row style={styles.header}>
        <IconButton icon="close" color="onInverse" label={getText('common.close')} onPress={onClose} />
        <Text role="heading" variant="item" color="onInverse">
          {getText('scanner.title')}
        </Text>
      </Row>
      <Column gap={16} style={styles.viewfinder}>
        {permission === 'denied' ? <CameraDeniedMessage /> : <ScanFrame />}
        <Row>
          {permission === 'granted' && (
            <Button
              isCompact
              variant={isTorchOn ? 'primary' : 'tonal'}
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={getText(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          <Button
            isCompact
            variant="tonal"
            icon="keyboard-outline"
            label={getText('scanner.typeCode')}
            onPress={() => setIsTyping(true)}
            style={styles.shrink}
          />
        </Row>
      </Column>
      <Column gap={12} style={[styles.card, { paddingBottom: PAGE_PADDING + bottomInset }]}>
        {children}
      </Column>
      {isTyping && <TypeCodeSheet onSubmit={onScan} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    alignSelf: 'flex-start',
    marginHorizontal: PAGE_PADDING,
    marginTop: 8,
    paddingRight: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_PADDING },
  shrink: { flexShrink: 1 },
  card: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    padding: PAGE_PADDING,
    borderTopLeftRadius: radii.largeCard,
    borderTopRightRadius: radii.largeCard,
    backgroundColor: colors.surface,
  },
}));
