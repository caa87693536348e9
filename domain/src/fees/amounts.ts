import { normalizeDigits } from '../validation';

export const PAISE_PER_RUPEE = 100;

const CURRENCY_PREFIX_PATTERN = /^(?:₹|rs\.?|inr)\s*/i;
/** Rupees are ungrouped or grouped as `1,25,000` or `125,000`, so that `45,50` is refused. */
const AMOUNT_PATTERN = /^(\d{1,12}|\d{1,3}(?:,\d{2,3}){0,3},\d{3})(?:\.(\d{0,2}))?(?:\s*\/-)?$/;

/** Converts typed rupees to paise without floating-point arithmetic. Null for an invalid amount. */
export function parseRupees(text: string): number | null {
  const amountText = normalizeDigits(text).trim().replace(CURRENCY_PREFIX_PATTERN, '');
  const [, rupeeDigits, paiseDigits = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  return rupeeDigits ? Number(rupeeDigits.replace(/,/g, '') + paiseDigits.padEnd(2, '0')) : null;
}

/** Formats as `₹1,25,000`, or as `₹4,500.50` when `amountPaise` is no whole number of rupees. */
export function formatRupees(amountPaise: number): string {
  const rupees = String(Math.floor(amountPaise / PAISE_PER_RUPEE));
  const paise = amountPaise % PAISE_PER_RUPEE;
  const groupedRupees = rupees.replace(/\B(?=(?:\d{2})*\d{3}$)/g, ',');
  return `₹${groupedRupees}${paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`}`;
}
