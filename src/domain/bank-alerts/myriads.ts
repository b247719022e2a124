const MYRIAD = 10_000;
const THOUSAND = 1000;
const HUNDRED_MILLION = MYRIAD * MYRIAD;
const MYRIAD_PATTERN =
  /(?:(\d{1,4})억 ?)?(\d[\d,]{0,8}(?:\.\d{1,4})?)만(?: ?(\d)천| ?(\d[\d,]{0,4}))? ?(?=원)/g;

function readNumber(digits = '0'): number {
  return Number(digits.replaceAll(',', ''));
}

/** Rewrites Korean sums that count in ten thousands, such as "5만 2천원", in digits. */
export function expandMyriads(text: string): string {
  if (!text.includes('만')) return text;
  return text.replace(
    MYRIAD_PATTERN,
    (_match, hundredMillions?: string, myriads?: string, thousands?: string, units?: string) =>
      (
        readNumber(hundredMillions) * HUNDRED_MILLION +
        readNumber(myriads) * MYRIAD +
        readNumber(thousands) * THOUSAND +
        readNumber(units)
      ).toFixed(0),
  );
}
