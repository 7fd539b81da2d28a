import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useAuth } from '../../session/AuthContext';
import type { LastSignOut } from '../../session/authState';
import { type LoginDetails, type PendingLogin, requestLogin } from '../../session/requestCredentials';
import { LoginForm } from './LoginForm';
import { SignInLayout } from './SignInLayout';
import { TwoStepScreen } from './TwoStepScreen';

export function LoginScreen({ lastSignOut }: { lastSignOut?: LastSignOut }): ReactElement {
  const { getText, language } = useLocale();
  const services = useServices();
  const { beginSignIn, startDemo } = useAuth();
  const [lastDetails, setLastDetails] = useState<LoginDetails>();
  const [pendingLogin, setPendingLogin] = useState<PendingLogin | null>(null);

  async function submitLogin(details: LoginDetails): Promise<void> {
    setLastDetails(details);
    const response = await requestLogin(services, details, language);
    if (response.twoFactorRequired) setPendingLogin({ details, loginToken: response.token });
    else await beginSignIn(details.baseUrl, response);
  }

  if (pendingLogin) {
    return (
      <TwoStepScreen
        pendingLogin={pendingLogin}
        onResend={() => submitLogin(pendingLogin.details)}
        onBack={() => setPendingLogin(null)}
      />
    );
  }

  return (
    <SignInLayout title={getText('login.title')} subtitle={getText('login.subtitle')}>
      {lastSignOut && lastSignOut.reason !== 'requested' && (
        <Notice
          tone="warning"
          title={getText(`login.signOutReason.${lastSignOut.reason}`)}
          message={getText('login.draftsKept')}
        />
      )}
      <LoginForm initialDetails={lastDetails ?? lastSignOut?.connection} onSubmit={submitLogin} />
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
