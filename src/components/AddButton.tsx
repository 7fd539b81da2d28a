import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { WriteButton } from './WriteButton';

/** The button in a list's header. `accessibilityLabel` says what it adds. */
export function AddButton(props: { accessibilityLabel: string; onPress: () => void }): ReactElement {
  const { getText } = useLocale();
  return <WriteButton {...props} isCompact icon="plus" label={getText('common.add')} />;
}
