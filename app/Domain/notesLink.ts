const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:|tel:)\S/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@:/]+@[^\s@:/.]+(?:\.[^\s@:/.]+)+$/;
const PHONE_NUMBER_PATTERN = /^\+?\d{3,}$/;
const PHONE_SEPARATOR_PATTERN = /[\s().-]/g;
const IP_ADDRESS_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const WEB_ADDRESS_PATTERN = /^[^\s@:/?#.]+(?:\.[^\s@:/?#.]+)+(?::\d+)?(?:[/?#]\S*)?$/;

/** Whether `url` has a scheme that notes may open: `http`, `https`, `mailto` or `tel`. */
export function isAllowedLinkUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}

/** Returns the URL of a typed web address, email address or phone number, otherwise `null`. */
export function parseLinkUrl(input: string): string | null {
  const address = input.trim();
  // Android matches intent schemes case-sensitively.
  if (isAllowedLinkUrl(address)) return address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  if (EMAIL_ADDRESS_PATTERN.test(address)) return `mailto:${address}`;
  const phoneNumber = address.replace(PHONE_SEPARATOR_PATTERN, '');
  const isPhoneNumber = PHONE_NUMBER_PATTERN.test(phoneNumber) && !IP_ADDRESS_PATTERN.test(address);
  if (isPhoneNumber) return `tel:${phoneNumber}`;
  return WEB_ADDRESS_PATTERN.test(address) ? `https://${address}` : null;
}
