import { formatPhone, isPlausiblePhone, normalizePhone } from '..';

describe('normalizePhone', () => {
  it('uses the region for a national number', () => {
    expect(normalizePhone('020 7946 0018', 'GB')).toBe('+442079460018');
  });

  it('prefers the country code of the number to the region', () => {
    expect(normalizePhone('+44 20 7946 0018', 'US')).toBe('+442079460018');
  });

  it('reads Devanagari digits', () => {
    expect(normalizePhone('९८७६५ ४३२१०', 'IN')).toBe('+919876543210');
  });

  it('keeps an extension', () => {
    expect(normalizePhone('(212) 555-0142 x31', 'US')).toBe('+12125550142 ext. 31');
  });

  it.each([null, 'US', '419'])(
    'keeps a foreign national number as typed in region %s',
    (region) => {
      expect(normalizePhone(' 020 7946 0018 ', region)).toBe('020 7946 0018');
    },
  );
});

describe('formatPhone', () => {
  it('groups an E.164 number', () => {
    expect(formatPhone('+442079460018')).toBe('+44 20 7946 0018');
  });

  it('leaves a short code unchanged', () => {
    expect(formatPhone('611')).toBe('611');
  });
});

describe('isPlausiblePhone', () => {
  it('accepts a number in Arabic digits', () => {
    expect(isPlausiblePhone('٠٥٠١٢٣٤٥٦٧')).toBe(true);
  });

  it('rejects text without digits', () => {
    expect(isPlausiblePhone('call me')).toBe(false);
  });
});
