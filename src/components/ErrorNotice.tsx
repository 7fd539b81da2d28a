import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { Notice } from './Notice';

/** Explains a failed write beside the button that retries it. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { describeError } = useLocale();
  return error ? <Notice tone="danger" title={describeError(error)} /> : null;
}
