const UNIT_BYTES = { k: 1e3, m: 1e6, g: 1e9 };
const SIZE_PATTERN = /^(\d*)(?:[.,٫。](\d*))?\s*(?:([kmg])b?)?$/;
/** Decimal keypads type these in some regions: Arabic, Persian, Devanagari, Bengali, Burmese. */
const REGIONAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯၀၁၂၃၄၅၆၇၈၉';

export type ParsedByteSize =
  { isValid: true; sizeBytes: number } | { isValid: false; userMessage: string };

/** Reads a typed size such as "7.5", "7,5" or "500 kb". A number without a unit is megabytes. */
export function parseByteSize(text: string): ParsedByteSize {
  // NFKC maps full-width digits and non-breaking spaces to ASCII.
  const normalizedText = text.normalize('NFKC').replace(/\D/g, toAsciiDigit).trim().toLowerCase();
  const [, whole = '', fraction = '', unit = 'm'] = SIZE_PATTERN.exec(normalizedText) ?? [];
  if (whole === '' && fraction === '') {
    return { isValid: false, userMessage: 'Enter a number, such as 25 or 7.5.' };
  }
  if (/^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3) {
    const decimalText = Number(`${whole}.${fraction}`).toFixed(2);
    return {
      isValid: false,
      userMessage: `${text.trim()} can be read two ways. Enter ${whole}${fraction} or ${decimalText}.`,
    };
  }
  const unitBytes = UNIT_BYTES[unit as keyof typeof UNIT_BYTES];
  return { isValid: true, sizeBytes: Math.round(Number(`0${whole}.${fraction}`) * unitBytes) };
}

function toAsciiDigit(character: string): string {
  const index = REGIONAL_DIGITS.indexOf(character);
  return index === -1 ? character : String(index % 10);
}
