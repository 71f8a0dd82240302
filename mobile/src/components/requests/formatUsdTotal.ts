import { formatMoney, type Total } from '@morocota/core';

/** `205,00 USD` or `≈ 205,00 USD`; null when the USD total is unknown. */
export function formatUsdTotal(total: Total): string | null {
  if (total.amountUsd === null) {
    return null;
  }
  const text = formatMoney(total.amountUsd, 'USD');
  return total.isApproximate ? `≈ ${text}` : text;
}
