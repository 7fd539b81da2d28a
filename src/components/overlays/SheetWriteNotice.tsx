import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

/** Says why a sheet's write failed or is disabled, since a sheet covers the offline banner. */
export function SheetWriteNotice({ error }: { error: unknown }): ReactElement {
  const { getText } = useLocale();
  if (useIsOnline() || error) return <ErrorNotice error={error} />;
  return <Notice tone="warning" icon="wifi-off" title={getText('common.noConnection')} />;
}
