const MYRIAD = 10_000;
const THOUSAND = 1000;
const MYRIAD_PATTERN = /(\d[\d,]{0,8})만(?: ?(\d)천| ?(\d[\d,]{0,4}))? ?(?=원)/g;

function readInteger(digits = '0'): number {
  return Number(digits.replaceAll(',', ''));
}

/** Rewrites Korean sums that count in ten thousands, such as "5만 2천원", in digits. */
export function expandMyriads(text: string): string {
  if (!text.includes('만')) return text;
  return text.replace(
    MYRIAD_PATTERN,
    (_match, myriads: string, thousands?: string, units?: string) =>
      String(
        readInteger(myriads) * MYRIAD + readInteger(thousands) * THOUSAND + readInteger(units),
      ),
  );
}
