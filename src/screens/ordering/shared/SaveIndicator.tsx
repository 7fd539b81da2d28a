import type { ReactElement } from 'react';
import { Hint } from '../../../components/Hint';
import { useLocale } from '../../../locales/LocaleProvider';
import { useAppSelector } from '../../../store/hooks';

export function SaveIndicator(): ReactElement {
  const { getText } = useLocale();
  return useAppSelector((state) => state.drafts.saveStatus) === 'saved' ? (
    <Hint icon="check-circle-outline" text={getText('drafts.saved')} />
  ) : (
    <Hint icon="alert-circle-outline" color="error" text={getText('drafts.notSaved')} />
  );
}
