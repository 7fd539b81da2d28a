import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { Fill } from '../layout/Stack';

interface OverlayStack {
  /** The open overlays, with the top one last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const [OverlayStackContext, useOverlayStack] = createRequiredContext<OverlayStack>('OverlayStackContext');
export { OverlayStackContext };

interface OverlayProps {
  /** Called by the Android back button and by VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the app while it is mounted, and hides what is under it from screen readers.
 *
 * A text input must keep its state inside `children`. The portal renders new props one commit late,
 * and a native input reverts each keystroke until then.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  useAndroidBackButton(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <Portal>
      <Fill collapsable={false} aria-hidden={overlayIds.at(-1) !== overlayId} onAccessibilityEscape={onClose}>
        {children}
      </Fill>
    </Portal>
  );
}
