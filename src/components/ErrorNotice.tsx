import type { ReactElement } from 'react';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { useLocale } from '../locales/LocaleProvider';
import { Notice } from './Notice';

/** Explains a failed write beside the button that retries it. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { describeError } = useLocale();
  const title = error ? describeError(error) : undefined;
  useVoiceOverAnnouncement(title);
  return title ? <Notice tone="danger" title={title} /> : null;
}
