import { useLocale } from '../../locales/LocaleProvider';
import { showToast } from './toast';

/** Returns a function that explains a failed action in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { describeError } = useLocale();
  return (error) => showToast({ title: describeError(error), isError: true });
}
