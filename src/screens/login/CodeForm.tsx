import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { hasErrorCode } from '../../services/api/errors';
import { CODE_LENGTH, CodeField } from './CodeField';

const CODE_LIFETIME_MINUTES = 10;

type CodeRequest = 'verify' | 'resend';

interface CodeFormProps {
  isResent: boolean;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

/** The form of one emailed code. A new code needs a new `key`. */
export function CodeForm({ isResent, onVerify, onResend }: CodeFormProps): ReactElement {
  const { getText } = useLocale();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isExpired, setIsExpired] = useState(false);
  const [activeRequest, setActiveRequest] = useState<CodeRequest | null>(null);
  const isWrongCode = hasErrorCode(error, 'invalid_code');
  const isPristine = code === '' && error === null && activeRequest === null && !isExpired;

  useEffect(() => {
    const expiryTimer = setTimeout(() => setIsExpired(true), CODE_LIFETIME_MINUTES * 60_000);
    return () => clearTimeout(expiryTimer);
  }, []);

  async function trackRequest(request: CodeRequest, result: Promise<void>): Promise<void> {
    setActiveRequest(request);
    setError(null);
    try {
      await result;
    } catch (requestError) {
      // The login token expires with its code.
      if (hasErrorCode(requestError, 'code_expired') || hasErrorCode(requestError, 'unauthorized'))
        setIsExpired(true);
      else setError(requestError);
    }
    setActiveRequest(null);
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void trackRequest('verify', onVerify(nextCode));
  }

  return (
    <Card>
      {isResent && isPristine && (
        <Notice tone="success" icon="email-check-outline" title={getText('login.code.resent')} />
      )}
      {isExpired ? (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={getText('login.code.expired')}
          message={getText('login.code.expiredHint')}
        />
      ) : (
        <CodeField
          label={getText('login.code.label')}
          hint={getText('login.code.lifetime', { minutes: CODE_LIFETIME_MINUTES })}
          error={isWrongCode ? getText('login.code.wrong') : undefined}
          code={code}
          isReadOnly={activeRequest !== null}
          onChange={handleCodeChange}
        />
      )}
      {!isWrongCode && <ErrorNotice error={error} />}
      {!isExpired && (
        <Button
          label={getText('login.code.verify')}
          isDisabled={code.length < CODE_LENGTH || isWrongCode || activeRequest === 'resend'}
          isLoading={activeRequest === 'verify'}
          onPress={() => trackRequest('verify', onVerify(code))}
        />
      )}
      <Button
        variant={isExpired ? 'primary' : 'text'}
        label={getText('login.code.resend')}
        isDisabled={activeRequest === 'verify'}
        isLoading={activeRequest === 'resend'}
        onPress={() => trackRequest('resend', onResend())}
      />
    </Card>
  );
}
