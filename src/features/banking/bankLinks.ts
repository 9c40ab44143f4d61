type PhoneSystem = 'android' | 'ios';

/** The National Unified USSD Platform, which serves every participating bank. */
export const USSD_CODE = '*99#';

/** Opens the dialler with `number` filled in. `#` must be encoded, or it would start a fragment. */
export function buildDialUrl(number: string): string {
  return `tel:${encodeURIComponent(number)}`;
}

export function buildSmsUrl(
  number: string,
  text: string,
  system: PhoneSystem,
): string {
  return `sms:${number}${system === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}

/** The maps app searches near the phone, so this app needs no location permission. */
export function buildMapSearchUrl(query: string, system: PhoneSystem): string {
  const baseUrl = system === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  return `${baseUrl}?q=${encodeURIComponent(query)}`;
}

export function buildStoreSearchUrl(
  query: string,
  system: PhoneSystem,
): string {
  const term = encodeURIComponent(query);
  return system === 'ios'
    ? `itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software&term=${term}`
    : `https://play.google.com/store/search?q=${term}&c=apps`;
}
