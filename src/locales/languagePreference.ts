import type { AppServices } from '../services/AppServices';
import { type Language, LANGUAGES } from './defineMessages';

const LANGUAGE_KEY = 'language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the language chosen in Settings, else the device's, else English. */
export async function readLanguage(
  services: Pick<AppServices, 'storage' | 'getDeviceLanguages'>,
): Promise<Language> {
  const chosenCode = await services.storage.getItem(LANGUAGE_KEY).catch(() => null);
  return [chosenCode, ...services.getDeviceLanguages()].find(isLanguage) ?? 'en';
}

export function writeLanguage({ storage }: Pick<AppServices, 'storage'>, language: Language): Promise<void> {
  return storage.setItem(LANGUAGE_KEY, language);
}
