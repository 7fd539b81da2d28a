/** Matches one number, so that "600 000 142 / 910 000 000" and "600 000 142 ext. 5" dial the first. */
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().-]*/;

/** Returns undefined if `phone` has no digits. */
export function buildPhoneUrl(phone: string): string | undefined {
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(phone)?.[0];
  return phoneNumber && `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;
}

/** Encodes `email`, so that a "?" or "&" in it cannot add a recipient or a header. */
export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
