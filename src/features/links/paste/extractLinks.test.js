import { extractLinks } from './extractLinks';

const extractUrls = (text) => extractLinks(text).links.map(({ url }) => url);

test.each([
  ['lines', 'https://x.com/sample\nhttps://example.com/shop'],
  ['Windows lines with a byte order mark', '\uFEFFx.com/sample\r\n\r\nexample.com/shop\r\n'],
  ['a sentence', 'Find me at x.com/sample, or buy a print (example.com/shop).'],
  ['commas without spaces', 'x.com/sample,example.com/shop'],
  ['semicolons', 'https://x.com/sample;https://example.com/shop;'],
  ['a numbered list', '1. x.com/sample\n2) example.com/shop'],
  ['bullets and emoji', '•x.com/sample🔥\n👉example.com/shop❤️'],
  ['Markdown', '- [X](https://x.com/sample)\n- **https://example.com/shop**'],
  ['HTML', '<a href="https://x.com/sample">X</a><a href=\'https://example.com/shop\'>Shop</a>'],
  ['CSV', 'Name,URL\n"X","https://x.com/sample"\nShop,https://example.com/shop'],
  ['a middle CSV column', 'X,https://x.com/sample,public\nShop;example.com/shop;12'],
  ['the first CSV column', 'URL,Note\nhttps://x.com/sample,main\nexample.com/shop,prints'],
  ['Arabic prose', 'تابعني \u200Fx.com/sample، ومتجري \u2066example.com/shop\u2069؟'],
  ['Hindi prose', 'x.com/sample और example.com/shop।'],
  ['a named handle', 'Twitter: @sample\nexample.com/shop'],
  ['a line that continues after a handle', 'X: @sample and example.com/shop'],
  ['a one-line bio', 'Filmmaker | X @sample | Shop: example.com/shop'],
  ['repeated links', 'x.com/sample twitter.com/Sample example.com/shop www.example.com/shop/'],
])('finds the links in %s', (format, text) => {
  expect(extractUrls(text)).toEqual(['https://x.com/sample', 'https://example.com/shop']);
});

test.each([
  ['Instagram: sample.studio', 'https://instagram.com/sample.studio'],
  ['📸 IG @sample.maker (main account)', 'https://instagram.com/sample.maker'],
  ['TikTok – sample.maker', 'https://tiktok.com/@sample.maker'],
  ['TikTok\u00A0: @sample.maker', 'https://tiktok.com/@sample.maker'],
  ['Ko-fi\tsamplemaker', 'https://ko-fi.com/samplemaker'],
  ['WhatsApp: +1 (202) 555-0123', 'https://wa.me/12025550123'],
  ['sample.substack.com', 'https://sample.substack.com/'],
  ['Shophttps://example.com/a', 'https://example.com/a'],
  ['<a href="https://example.com/?a=1&amp;b=2">', 'https://example.com/?a=1&b=2'],
  ['My site is example.de!', 'https://example.de/'],
  ['https://example.com/wiki/Reel_(film)', 'https://example.com/wiki/Reel_(film)'],
  ['Studio,"https://example.com/@38.7,-9.1",public', 'https://example.com/@38.7,-9.1'],
  ['https://example.com/maps/@38.7,-9.1,12z', 'https://example.com/maps/@38.7,-9.1,12z'],
])('reads %j', (text, expectedUrl) => {
  expect(extractUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'Write to maya.okafor@example.com',
  'See notes.txt, e.g. version 2.5 at 10.30',
  'Thanks to @sample.co for the edit',
  'Instagram, TikTok and more',
  'YouTube: new videos every week',
])('finds nothing in %j', (text) => {
  expect(extractLinks(text)).toEqual({ links: [], invalidEntries: [] });
});

test.each([
  ['Portfolio: example.com', 'Portfolio'],
  ['- My prints — example.com', 'My prints'],
  ['2026 reel\thttps://example.com', '2026 reel'],
  ['[Press kit](https://example.com)', 'Press kit'],
  ['"Shop","https://example.com"', 'Shop'],
  ['YouTube: youtube.com/@sample', ''],
  ['Have a look at example.com', ''],
  [`${'Long '.repeat(13)}: example.com`, ''],
])('takes the title of %j as %j', (text, expectedTitle) => {
  expect(extractLinks(text).links[0].title).toBe(expectedTitle);
});

test.each([
  ['WhatsApp: 0171 2345678', 'country_code_required'],
  ['X: @sample.maker', 'invalid_handle'],
  ['Discord: samplemaker', 'url_required'],
  ['ftp://example.com/files', 'invalid_url'],
  ['@sample.maker', 'platform_required'],
  ['https://user:secret@example.com', 'invalid_url'],
])('reports %j as %s', (text, errorCode) => {
  expect(extractLinks(text)).toMatchObject({ links: [], invalidEntries: [{ errorCode }] });
});
