import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { buildNameSchema, buildTextSchema } from '../../components/forms/fieldSchemas';
import { FormTextField } from '../../components/forms/FormFields';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { parseStoreUrl } from '../../domain/storeUrl';
import { useLocale } from '../../locales/LocaleProvider';
import type { LoginDetails } from '../../session/requestCredentials';

const loginSchema = object({
  storeUrl: buildTextSchema((text) => {
    const { error } = parseStoreUrl(text);
    return error && `login.storeUrlError.${error}`;
  }),
  username: buildNameSchema(),
  applicationPassword: buildNameSchema(),
});

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface LoginFormProps {
  initialDetails?: Partial<LoginDetails>;
  /** The form shows a rejection and keeps its values. */
  onSubmit: (details: LoginDetails) => Promise<void>;
}

export function LoginForm({ initialDetails, onSubmit }: LoginFormProps): ReactElement {
  const { getText } = useLocale();
  const [signInError, setSignInError] = useState<unknown>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(loginSchema),
    mode: 'onChange',
    defaultValues: {
      storeUrl: initialDetails?.baseUrl ?? '',
      username: initialDetails?.username ?? '',
      applicationPassword: initialDetails?.applicationPassword ?? '',
    },
  });

  const submitForm = handleSubmit(async ({ storeUrl, ...request }) => {
    const { value: baseUrl } = parseStoreUrl(storeUrl);
    if (baseUrl === undefined) return;
    setSignInError(null);
    await onSubmit({ baseUrl, ...request }).catch(setSignInError);
  });

  return (
    <Card>
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="storeUrl"
        label={getText('login.storeUrl')}
        placeholder={getText('login.storeUrlExample')}
        icon="storefront-outline"
        keyboardType="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="username"
        label={getText('login.username')}
        icon="account-outline"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('applicationPassword')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="applicationPassword"
        label={getText('login.password')}
        icon="key-outline"
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="primary"
            label={getText(isPasswordVisible ? 'login.hidePassword' : 'login.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        variant="text"
        label={getText('login.passwordQuestion')}
        onPress={() => setIsHelpVisible(!isHelpVisible)}
        style={styles.help}
      />
      {isHelpVisible && <Text color="secondaryText">{getText('login.passwordAnswer')}</Text>}
      <ErrorNotice error={signInError} />
      <Button
        label={getText('login.signIn')}
        isDisabled={formState.errors.storeUrl !== undefined}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ help: { alignSelf: 'flex-start', margin: -8 } });
