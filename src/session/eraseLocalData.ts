import type { AppServices } from '../services/AppServices';
import { clearCredentials } from './credentials';

/** Removes all that a sign-in leaves on the device, except drafts. One failure stops no other step. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  await Promise.allSettled([
    clearCredentials(services),
    services.push.clearNotifications(),
    services.files.deleteCachedFiles(),
    services.pdfSharing.deleteSharedPdfs(),
    services.screenPrivacy.clearImageCache(),
  ]);
}
