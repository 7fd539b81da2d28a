import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmationProvider } from './ConfirmationProvider';

/** Draws the sheets and confirmations of `children` directly above them, and so under the lock. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </Portal.Host>
  );
}
