import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { useAuth } from '../../session/AuthContext';
import type { LastSignOut } from '../../session/authController';
import { LoginForm } from './LoginForm';
import { SignInLayout } from './SignInLayout';

export function LoginScreen({ lastSignOut }: { lastSignOut?: LastSignOut }): ReactElement {
  const { getText } = useLocale();
  const { startDemo } = useAuth();

  return (
    <SignInLayout title={getText('login.title')} subtitle={getText('login.subtitle')}>
      {lastSignOut?.reason === 'expired' && (
        <Notice tone="warning" title={getText('login.expired')} message={getText('login.draftsKept')} />
      )}
      <LoginForm lastConnection={lastSignOut?.connection} />
      <Column style={styles.demo}>
        <Button
          variant="outline"
          icon="play-circle-outline"
          label={getText('login.viewDemo')}
          onPress={startDemo}
        />
        <Text variant="caption" color="mutedText" align="center">
          {getText('login.demoHint')}
        </Text>
      </Column>
      <Row gap={4} style={styles.footnote}>
        <Icon name="lock-outline" size={14} color="mutedText" />
        <Text variant="caption" color="mutedText">
          {getText('login.encrypted')}
        </Text>
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ demo: { paddingHorizontal: 16 }, footnote: { justifyContent: 'center' } });
