const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

// "1.000" is a thousand in Berlin and one in London.
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/**
 * A number as people type it, in any of our languages. Null for nothing typed,
 * NaN for what cannot be read with certainty.
 */
export function parseTypedNumber(typed: string): number | null {
  const plain = typed
    .replace(/[\s'’]/g, '')
    .replaceAll(',', '.')
    .replace('−', '-');
  if (plain === '') return null;
  return DECIMAL.test(plain) && !AMBIGUOUS.test(plain) ? Number(plain) : NaN;
}
