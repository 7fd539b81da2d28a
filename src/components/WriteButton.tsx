import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button, type ButtonProps } from './Button';

/** A button that writes to the store. Offline it is disabled, and the screen's banner says why. */
export function WriteButton({ isDisabled, ...props }: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return <Button {...props} isDisabled={isDisabled || !isOnline} />;
}
