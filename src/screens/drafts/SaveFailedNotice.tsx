import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { useAppSelector } from '../../store/hooks';

export function SaveFailedNotice(): ReactElement | null {
  const { getText } = useLocale();
  const { saveDrafts } = useSession();
  if (useAppSelector((state) => state.drafts.saveStatus) === 'saved') return null;
  return (
    <Notice
      tone="danger"
      title={getText('drafts.saveFailed')}
      message={getText('drafts.saveFailedHint')}
      action={<Button variant="text" label={getText('common.retry')} onPress={saveDrafts} />}
    />
  );
}
