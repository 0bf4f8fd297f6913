/** Matches a surrogate pair, or else a lone surrogate, which truncating an emoji leaves behind. */
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Builds a link that opens a chat with `text` prefilled. With null, the user picks the chat. */
export function buildWhatsAppUrl(phoneNumber: string | null, text: string): string {
  const digits = phoneNumber?.replace(/\D/g, '') ?? '';
  // encodeURIComponent throws on a lone surrogate.
  const wellFormedText = text.replace(SURROGATE_PATTERN, '$1');
  return `https://wa.me/${digits}?text=${encodeURIComponent(wellFormedText)}`;
}
