import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { IconButton } from './IconButton';
import { type Deletion, useDeletion } from './overlays/useDeletion';

export function DeleteButton(deletion: Deletion): ReactElement {
  const isOnline = useIsOnline();
  const { isDeleting, requestDeletion } = useDeletion();
  return (
    <IconButton
      icon="trash-can-outline"
      label={deletion.label}
      isDisabled={!isOnline || isDeleting}
      onPress={() => void requestDeletion(deletion)}
    />
  );
}
