import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import type { AppServices } from '../services/AppServices';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createLocale, type Locale } from './createLocale';
import type { Language } from './defineMessages';
import { readLanguage, writeLanguage } from './languagePreference';

interface LocaleContextValue extends Locale {
  changeLanguage: (language: Language) => Promise<void>;
}

const [LocaleContext, useLocale] = createRequiredContext<LocaleContextValue>('LocaleContext');
export { useLocale };

interface LocaleProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function LocaleProvider({ services, children }: LocaleProviderProps): ReactElement | null {
  const [language, setLanguage] = useState<Language | null>(null);

  useEffect(() => {
    void readLanguage(services).then(setLanguage);
  }, [services]);

  const locale = useMemo<LocaleContextValue | null>(
    () =>
      language && {
        ...createLocale(language),
        changeLanguage(nextLanguage) {
          setLanguage(nextLanguage);
          return writeLanguage(services, nextLanguage);
        },
      },
    [language, services],
  );

  return locale && <LocaleContext value={locale}>{children}</LocaleContext>;
}
