import { useServices } from '../services/ServicesContext';
import { useSession } from '../session/SessionProvider';

/** Returns a function that turns a media path of the API into a URL that the device can load. */
export function useMediaUrl(): (path: string) => string {
  const { transport } = useServices();
  const { connection } = useSession();
  return (path) => transport.resolveUrl(connection.baseUrl + path);
}
