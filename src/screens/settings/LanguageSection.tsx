import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/layout/SectionHeader';
import type { Option } from '../../components/Option';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Language } from '../../locales/defineMessages';
import { useLocale } from '../../locales/LocaleProvider';

/** Each language is named in itself. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function LanguageSection(): ReactElement {
  const { getText, language, changeLanguage } = useLocale();
  const showError = useErrorToast();
  return (
    <>
      <SectionHeader title={getText('settings.language')} />
      <SegmentedControl
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => changeLanguage(value).catch(showError)}
      />
    </>
  );
}
