import { useServices } from '../services/services';
import { showErrorToast } from './toast';

/** Returns the function that opens the share sheet for the public page of the deep link path `path`. */
export function useShareLink(): (title: string, path: string) => Promise<void> {
  const { apiUrl, sharing } = useServices();

  return (title, path) => sharing.shareLink({ title, url: `${apiUrl}/share/${path}` }).catch(showErrorToast);
}
