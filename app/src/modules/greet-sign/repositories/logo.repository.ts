import axios, { type AxiosAdapter } from 'axios';
import { readLogo, type Logo } from '../logo-file';

export const MAX_LOGO_BYTES = 400_000;
const TIMEOUT_MS = 20_000;

/** A client of its own, so that no token or cookie reaches a logo's host. */
export function logoRepository(adapter: AxiosAdapter | undefined) {
  const http = axios.create({
    adapter,
    timeout: TIMEOUT_MS,
    responseType: 'arraybuffer',
    withCredentials: false,
    headers: { Accept: 'image/svg+xml, image/png, image/jpeg' },
  });
  return {
    /** Null for a file that is too large or no logo. Rejects when the host gave no file. */
    async download(url: string): Promise<Logo | null> {
      const tooLarge = new AbortController();
      try {
        const { data } = await http.get<ArrayBuffer>(url, {
          signal: tooLarge.signal,
          // A phone's XHR ignores axios's `maxContentLength`.
          onDownloadProgress({ loaded, total = 0 }) {
            if (Math.max(loaded, total) > MAX_LOGO_BYTES) tooLarge.abort();
          },
        });
        return data.byteLength > MAX_LOGO_BYTES
          ? null
          : readLogo(new Uint8Array(data));
      } catch (error) {
        if (tooLarge.signal.aborted) return null;
        throw error;
      }
    },
  };
}
