type StoreUrlError = 'required' | 'insecure' | 'invalid';
type StoreUrlInput = { value: string; error?: undefined } | { value?: undefined; error: StoreUrlError };

/** Returns the canonical https form of a typed store address, without a trailing slash. */
export function parseStoreUrl(text: string): StoreUrlInput {
  const address = text.trim();
  if (address === '') return { error: 'required' };
  if (/^http:/i.test(address)) return { error: 'insecure' };
  if (/\s/.test(address)) return { error: 'invalid' };

  let url: URL;
  try {
    url = new URL(/^[a-z]+:\//i.test(address) ? address : `https://${address}`);
  } catch {
    return { error: 'invalid' };
  }
  if (url.protocol !== 'https:' || url.username !== '' || url.password !== '') return { error: 'invalid' };
  return { value: url.origin + url.pathname.replace(/\/+$/, '') };
}
