/** `phone` is in national form (`04141234567`); null opens the chat picker. */
export function createWhatsAppUrl(text: string, phone: string | null): string {
  const recipient = phone === null ? '' : `58${phone.slice(1)}`;
  // encodeURIComponent throws on a lone surrogate, which a cut emoji leaves.
  const wellFormedText = text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  return `https://wa.me/${recipient}?text=${encodeURIComponent(wellFormedText)}`;
}
