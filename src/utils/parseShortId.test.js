import { buildProfileCode, parseProfileCode, parseShortId } from './parseShortId';

describe('parseShortId', () => {
  it.each([
    ['the canonical form', 'K7M2QX9D'],
    ['the displayed form', 'K7M2 QX9D'],
    ['lower case', 'k7m2qx9d'],
    ['a hyphen', 'k7m2-qx9d'],
    ['an en dash from smart punctuation', 'K7M2\u2013QX9D'],
    ['a period from a double space', 'K7M2. Qx9d'],
    ['a no-break space', 'K7M2\u00A0QX9D'],
    ['surrounding whitespace and CRLF', '\t K7M2QX9D\r\n'],
    ['direction marks', '\u200F\u2066K7M2 QX9D\u2069\u200E'],
    ['a byte order mark and a zero-width space', '\uFEFFK7M2\u200BQX9D'],
    ['Arabic-Indic digits', 'K٧M٢QX٩D'],
    ['Persian digits', 'K۷M۲QX۹D'],
    ['Devanagari digits', 'K७M२QX९D'],
    ['full-width characters', 'Ｋ７Ｍ２\u3000ＱＸ９Ｄ'],
    ['quotes and a final period', '„K7M2 QX9D“.'],
    ['chat markup', '*K7M2QX9D*'],
    ['a leading at sign', '@k7m2qx9d'],
    ['a label', 'Octavo ID: K7M2 QX9D'],
    ['a label without a space', 'id:K7M2QX9D'],
    ['an Arabic label', 'المعرّف: K7M2 QX9D'],
    ['a profile code', 'app://p/K7M2QX9D'],
    ['a profile code with a trailing slash', 'App://p/k7m2qx9d/'],
    ['a profile code with a spaced ID', 'app://p/K7M2 QX9D'],
    ['a profile code inside a message', 'Add me: app://p/K7M2QX9D. See you on set!'],
  ])('accepts %s', (_description, input) => {
    expect(parseShortId(input)).toEqual({ shortId: 'K7M2QX9D', errorCode: null });
  });

  it.each([
    ['', 'empty'],
    [' \u200E-', 'empty'],
    ['K7M2QX9', 'invalidLength'],
    ['K7M2QX9DD', 'invalidLength'],
    ['app://p/K7M2QX9DD', 'invalidLength'],
    ['K7M2QX9O', 'excludedCharacter'],
    ['k7m2qx9i', 'excludedCharacter'],
    ['K7M2QX90', 'excludedCharacter'],
    ['K7M2QX9١', 'excludedCharacter'],
    ['К7М2QX9D', 'invalidCharacter'],
    ['maya@example.com', 'invalidCharacter'],
    ['https://k7m2.qx9d', 'invalidCharacter'],
  ])('rejects %j as %s', (input, expectedErrorCode) => {
    expect(parseShortId(input)).toEqual({ shortId: null, errorCode: expectedErrorCode });
  });
});

describe('parseProfileCode', () => {
  it('returns the ID of a profile code', () => {
    expect(parseProfileCode('app://p/K7M2QX9D')).toBe('K7M2QX9D');
  });

  it.each([
    'K7M2QX9D',
    'app://p/K7M2QX9',
    'app://p/K7M2QX9O',
    'app://p/K7M2QX9D/settings',
    'https://example.com/?next=app://p/K7M2QX9D',
    'WIFI:S:Studio;T:WPA;P:K7M2QX9D;;',
  ])('returns null for %s', (content) => {
    expect(parseProfileCode(content)).toBeNull();
  });
});

describe('buildProfileCode', () => {
  it('prefixes the ID with app://p/', () => {
    expect(buildProfileCode('K7M2QX9D')).toBe('app://p/K7M2QX9D');
  });
});
