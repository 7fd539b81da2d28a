import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import type { LocalFile } from '../../services/device/files';
import type { PhotoSource } from '../../services/device/photos';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';
import { useConfirmation } from '../overlays/ConfirmationProvider';
import { showToast } from '../overlays/toast';

interface PhotoSourceButtonsProps {
  /** The most photos that the library lets the user select. */
  maxCount: number;
  onPick: (files: LocalFile[]) => void;
  /** True from the tap until the photos are resized. A form must not be saved in between. */
  onBusyChange: (isBusy: boolean) => void;
  isDisabled?: boolean;
}

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

/** The Camera and Library buttons, for the parent to lay out. */
export function PhotoSourceButtons({
  maxCount,
  onPick,
  onBusyChange,
  isDisabled,
}: PhotoSourceButtonsProps): ReactElement[] {
  const { getText } = useLocale();
  const { photos } = useServices();
  const requestConfirmation = useConfirmation();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('photos.cameraDenied'),
      message: getText('photos.cameraDeniedHint'),
      confirmLabel: getText('common.openSystemSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setBusySource(source);
    onBusyChange(true);
    try {
      if (source === 'camera' && !(await photos.requestCameraPermission())) await offerSystemSettings();
      else onPick(await photos.pickPhotos(source, maxCount));
    } catch {
      showToast({ title: getText('photos.unreadable'), isError: true });
    }
    setBusySource(null);
    onBusyChange(false);
  }

  return SOURCES.map(({ source, icon }) => (
    <Button
      key={source}
      isCompact
      variant="outline"
      icon={icon}
      label={getText(`photos.${source}`)}
      isLoading={busySource === source}
      isDisabled={isDisabled || (busySource !== null && busySource !== source)}
      onPress={() => void pickPhotos(source)}
      style={styles.button}
    />
  ));
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 156, gap: 4, paddingHorizontal: 10 },
});
