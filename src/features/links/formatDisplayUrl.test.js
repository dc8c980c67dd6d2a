import { formatDisplayUrl } from './formatDisplayUrl';

test.each([
  ['https://instagram.com/sample.maker', 'instagram.com/sample.maker'],
  ['https://example.com/', 'example.com'],
  ['https://linkedin.com/in/sample-m%C3%A4ker', 'linkedin.com/in/sample-mäker'],
  ['https://example.com/a%2Fb%20c', 'example.com/a%2Fb%20c'],
  ['https://example.com/%E2%80%AEfdp.exe', 'example.com/%E2%80%AEfdp.exe'],
  ['https://example.com/%E0%A4', 'example.com/%E0%A4'],
])('formats %s as %s', (url, expected) => {
  expect(formatDisplayUrl(url)).toBe(expected);
});
