import { type ReactElement, type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Fill } from '../layout/Stack';
import { ConfirmationProvider } from './ConfirmationProvider';
import { OverlayStackContext } from './Overlay';

/** Draws the sheets and confirmations of `children` directly above them, and so under the lock. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <Fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </Fill>
      </Portal.Host>
    </OverlayStackContext>
  );
}
