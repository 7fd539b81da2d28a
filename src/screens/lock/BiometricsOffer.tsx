import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { SignInLayout } from '../login/SignInLayout';
import type { BiometricMethod } from './useBiometricMethod';

interface BiometricsOfferProps {
  method: BiometricMethod;
  onSubmit: (isBiometricsEnabled: boolean) => Promise<void>;
}

export function BiometricsOffer({
  method: { name, icon, confirmUser },
  onSubmit,
}: BiometricsOfferProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function submitChoice(isBiometricsEnabled: boolean): void {
    setStatus('saving');
    onSubmit(isBiometricsEnabled).catch(() => setStatus('failed'));
  }

  async function enableBiometrics(): Promise<void> {
    if (await confirmUser()) submitChoice(true);
  }

  return (
    <SignInLayout
      title={getText('lock.biometrics.offerTitle')}
      subtitle={getText('lock.biometrics.offerHint', { name })}
    >
      <Card>
        <View style={styles.iconFrame}>
          <Icon name={icon} size={48} color="onSelected" />
        </View>
        <Text variant="caption" color="mutedText" align="center">
          {getText('lock.biometrics.sharedDeviceHint')}
        </Text>
        {status === 'failed' && <Notice tone="danger" title={getText('lock.saveFailed')} />}
        <Button
          label={getText('lock.biometrics.enable', { name })}
          isDisabled={status === 'saving'}
          onPress={enableBiometrics}
        />
        <Button
          variant="tonal"
          label={getText('lock.biometrics.skip')}
          isDisabled={status === 'saving'}
          onPress={() => submitChoice(false)}
        />
      </Card>
    </SignInLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconFrame: {
    alignSelf: 'center',
    marginTop: 8,
    padding: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
}));
