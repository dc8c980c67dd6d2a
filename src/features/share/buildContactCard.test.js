import { buildContactCard } from './buildContactCard';

const user = { displayName: 'Maya Okafor', shortId: 'K7M2QX9D' };

const buildLinks = (...paths) => paths.map((path) => ({ url: `https://example.com/${path}` }));

test('writes a vCard 3.0 with the name, links and ID', () => {
  expect(buildContactCard(user, buildLinks('a')).vCard).toBe(
    'BEGIN:VCARD\r\n' +
      'VERSION:3.0\r\n' +
      'N:;Maya Okafor;;;\r\n' +
      'FN:Maya Okafor\r\n' +
      'URL:https://example.com/a\r\n' +
      'NOTE:Octavo ID K7M2QX9D\r\n' +
      'END:VCARD\r\n',
  );
});

test.each([
  ['Okafor, Maya; Films', String.raw`FN:Okafor\, Maya\; Films`],
  [String.raw`AC\DC`, String.raw`FN:AC\\DC`],
  ['Maya\r\nTEL:123', String.raw`FN:Maya\nTEL:123`],
  ['Maya\rOkafor', String.raw`FN:Maya\nOkafor`],
  ['مايا حداد', 'FN:مايا حداد'],
])('writes the name %j as one text value', (displayName, expectedLine) => {
  const { vCard } = buildContactCard({ ...user, displayName }, []);

  expect(vCard.split('\r\n')[3]).toBe(expectedLine);
});

test('does not escape commas and semicolons in a URL', () => {
  const { vCard } = buildContactCard(user, buildLinks('a,b;c?d=%20'));

  expect(vCard).toContain('\r\nURL:https://example.com/a,b;c?d=%20\r\n');
});

test('includes only the first three links', () => {
  const { links } = buildContactCard(user, buildLinks('a', 'b', 'c', 'd'));

  expect(links).toEqual(buildLinks('a', 'b', 'c'));
});

test('skips a link that would make the code too dense', () => {
  const { links } = buildContactCard(user, buildLinks('a', 'x'.repeat(300), 'c', 'd'));

  expect(links).toEqual(buildLinks('a', 'c', 'd'));
});

test('measures the capacity in UTF-8 bytes', () => {
  const { links } = buildContactCard({ ...user, displayName: 'म'.repeat(50) }, buildLinks('a'));

  expect(links).toEqual([]);
});
