import { parseLinkInput } from './parseLinkInput';
import vectors from './parseLinkInput.vectors.json';

test.each(vectors)('$name', ({ platform, input, expected }) => {
  expect(parseLinkInput({ platform, input })).toEqual(expected);
});

test.each([
  ['instagram', 'Sample.Maker', 'https://instagram.com/Sample.Maker'],
  ['instagram', '@ sample. maker', 'https://instagram.com/sample.maker'],
  ['instagram', '\u200F@sample.maker\u200E', 'https://instagram.com/sample.maker'],
  ['instagram', '\uFEFFsample\u200B.maker\u00A0', 'https://instagram.com/sample.maker'],
  ['instagram', '＠sample.maker', 'https://instagram.com/sample.maker'],
  ['instagram', 'sample.com', 'https://instagram.com/sample.com'],
  ['instagram', 'my sample.co', 'https://instagram.com/mysample.co'],
  ['instagram', '@x.com', 'https://instagram.com/x.com'],
  ['instagram', '/samplemaker/', 'https://instagram.com/samplemaker'],
  ['reddit', 'u/sample_maker', 'https://reddit.com/user/sample_maker'],
  ['linkedin', '/in/sample-maker/', 'https://linkedin.com/in/sample-maker'],
  ['linkedin', 'sample-ma\u0308ker', 'https://linkedin.com/in/sample-m%C3%A4ker'],
  ['bluesky', 'example.com', 'https://bsky.app/profile/example.com'],
  ['bluesky', '@sample.bsky.social', 'https://bsky.app/profile/sample.bsky.social'],
  ['kofi', "sam's$&", 'https://ko-fi.com/sam%27s%24%26'],
  ['vimeo', '4kfilms', 'https://vimeo.com/4kfilms'],
])('builds a %s URL from the typed handle %j', (platform, input, expectedUrl) => {
  expect(parseLinkInput({ platform, input })).toMatchObject({ platform, url: expectedUrl });
});

test.each([
  ['HTTPS://WWW.Instagram.COM/Sample.Maker/', 'instagram', 'Sample.Maker'],
  ['http://instagr.am/sample.maker', 'instagram', 'sample.maker'],
  ['instagram.com/@sample.maker', 'instagram', 'sample.maker'],
  ['instagram.com/sample.maker/profilecard/?igsh=abc', 'instagram', 'sample.maker'],
  ['https://x.com/sample_maker?s=21&t=abc', 'x', 'sample_maker'],
  ['https://m.youtube.com/%40sample?si=abc', 'youtube', 'sample'],
  ['youtube.com/@%E0%A4%A8%E0%A4%AE', 'youtube', 'नम'],
  ['https://de.linkedin.com/in/sample-m%C3%A4ker?trk=public', 'linkedin', 'sample-mäker'],
  ['fb.com/sample.maker', 'facebook', 'sample.maker'],
  ['https://www.snapchat.com/@samplemaker', 'snapchat', 'samplemaker'],
  ['https://wa.me/+12025550123', 'whatsapp', '12025550123'],
  ['wa.me/5215512345678', 'whatsapp', '5215512345678'],
  ['api.whatsapp.com/send/?phone=+12025550123&text&app_absent=0', 'whatsapp', '12025550123'],
  ['telegram.me/samplemaker', 'telegram', 'samplemaker'],
  ['https://www.threads.net/@sample.maker', 'threads', 'sample.maker'],
  ['https://br.pinterest.com/samplemaker/', 'pinterest', 'samplemaker'],
  ['https://www.patreon.com/c/samplemaker', 'patreon', 'samplemaker'],
  ['https://old.reddit.com/u/samplemaker/', 'reddit', 'samplemaker'],
  ['https://www.paypal.com/paypalme/samplemaker', 'paypal', 'samplemaker'],
  ['https://www.etsy.com/de/shop/SampleMaker?ref=seller', 'etsy', 'SampleMaker'],
  ['Follow me on TikTok! https://www.tiktok.com/@sample?_t=8a #fyp', 'tiktok', 'sample'],
  ['GitHub:\r\ngithub.com/sample.', 'github', 'sample'],
  ['<https://github.com/sample>', 'github', 'sample'],
  ['“https://github.com/sample”', 'github', 'sample'],
  ['[Code](https://github.com/sample)', 'github', 'sample'],
])('reads the profile in %j', (input, platform, handle) => {
  expect(parseLinkInput({ platform: 'instagram', input })).toMatchObject({ platform, handle });
});

test.each([
  ['https://www.instagram.com/p/Cabc123/', 'instagram'],
  ['https://www.instagram.com/explore', 'instagram'],
  ['https://www.instagram.com/stories/sample.maker/123/', 'instagram'],
  ['https://www.tiktok.com/t/ZTabc/', 'tiktok'],
  ['https://www.tiktok.com/@sample/video/123', 'tiktok'],
  ['https://youtu.be/aBcDeFgHiJk?t=42', 'youtube'],
  ['https://www.youtube.com/c/sample', 'youtube'],
  ['https://www.youtube.com/results?search_query=a%20b+c,d', 'youtube'],
  ['https://x.com/home', 'x'],
  ['https://twitter.com/intent/follow?screen_name=sample', 'x'],
  ['https://wa.me/12025550123?text=Hello%20there', 'whatsapp'],
  ['https://wa.me/message/ABCDEF123', 'whatsapp'],
  ['https://chat.whatsapp.com/AbCdEf123', 'whatsapp'],
  ['https://t.me/+AbCdEf123', 'telegram'],
  ['https://bsky.app/profile/did:plc:abc123', 'bluesky'],
  ['https://pin.it/abc123', 'pinterest'],
  ['https://gist.github.com/sample', 'github'],
  ['https://on.soundcloud.com/abc123', 'soundcloud'],
  ['https://www.patreon.com/user?u=123', 'patreon'],
  ['https://sample.substack.com/', 'substack'],
  ['https://vimeo.com/123456789', 'vimeo'],
  ['https://discord.gg/abc123', 'discord'],
  ['https://signal.me/#eu/AbC-123_x', 'signal'],
])('keeps %s, which is not a profile URL', (url, platform) => {
  const actual = parseLinkInput({ platform: 'instagram', input: url });
  expect(actual).toEqual({ platform, handle: null, url });
});

test('removes only share-tracking parameters', () => {
  const input = 'https://open.spotify.com/track/1?si=a&utm_source=copy&site=b&fbclid=c#0:30';
  const { url } = parseLinkInput({ platform: 'spotify', input });
  expect(url).toBe('https://open.spotify.com/track/1?site=b#0:30');
});

test.each([
  ['0044 7700 900123', '447700900123'],
  ['(+44) 07700-900123', '447700900123'],
  ['+33\u202F6\u202F12\u202F34\u202F56\u202F78', '33612345678'],
  ['+1.202.555.0123', '12025550123'],
  ['+49 171/2345678', '491712345678'],
  ['\u202A+1 (202) 555\u20110123\u202C', '12025550123'],
  ['tel:+12025550123', '12025550123'],
  ['+९१ ९८७६५ ४३२१०', '919876543210'],
  ['۰۰۱۲۰۲۵۵۵۰۱۲۳', '12025550123'],
])('reads the WhatsApp number %j', (input, expectedHandle) => {
  expect(parseLinkInput({ platform: 'whatsapp', input }).handle).toBe(expectedHandle);
});

test.each([
  ['Example.com', 'https://example.com/'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['http://example.com:80/a', 'https://example.com/a'],
  ['//example.com/a', 'https://example.com/a'],
  ['https:/example.com/a', 'https://example.com/a'],
  ['https://example.com/?utm_source=bio', 'https://example.com/?utm_source=bio'],
  ['https://www.instagram.com/sample.maker/', 'https://www.instagram.com/sample.maker/'],
  ['München.example/straße', 'https://münchen.example/stra%C3%9Fe'],
  ['My shop (https://example.com/a_(b)).', 'https://example.com/a_(b)'],
])('keeps the website %j as an https URL', (input, url) => {
  const actual = parseLinkInput({ platform: 'website', input });
  expect(actual).toEqual({ platform: 'website', handle: null, url });
});

test.each([
  ['instagram', '\u200E \n', 'input_required'],
  ['instagram', 'a'.repeat(31), 'invalid_handle'],
  ['instagram', 'maker@example.com', 'invalid_handle'],
  ['instagram', '..', 'invalid_handle'],
  ['instagram', 'explore', 'invalid_handle'],
  ['patreon', 'sample/maker', 'invalid_handle'],
  ['patreon', 'sample\uD83D', 'invalid_handle'],
  ['vimeo', '123456789', 'invalid_handle'],
  ['instagram', 'www.example.com', 'host_mismatch'],
  ['instagram', 'notinstagram.com/sample', 'host_mismatch'],
  ['instagram', 'https://example.com/instagram.com/sample', 'host_mismatch'],
  ['instagram', 'https://example.com\\@instagram.com/sample', 'host_mismatch'],
  ['instagram', 'https://\u0456nstagram.com/sample', 'host_mismatch'],
  ['instagram', 'https://instagram.com@example.com/', 'invalid_url'],
  ['instagram', 'ftp://instagram.com/sample', 'invalid_url'],
  ['instagram', 'instagram.com/ sample', 'invalid_url'],
  ['instagram', 'x.com/sample\ngithub.com/sample', 'multiple_urls'],
  ['spotify', 'Sample Maker', 'url_required'],
  ['whatsapp', '12025550123', 'country_code_required'],
  ['whatsapp', '+1 202 555', 'invalid_phone_number'],
  ['whatsapp', 'samplemaker', 'invalid_phone_number'],
  ['whatsapp', 'wa.me/07700900123', 'invalid_phone_number'],
  ['website', 'localhost', 'invalid_url'],
  ['website', '12345', 'invalid_url'],
  ['website', 'example,com', 'invalid_url'],
  ['website', 'example..com', 'invalid_url'],
  ['website', 'my example.com', 'invalid_url'],
  ['website', '@sample.maker', 'invalid_url'],
  ['website', 'maker@example.com', 'invalid_url'],
  ['website', 'mailto:maker@example.com', 'invalid_url'],
  ['website', 'https://https://example.com', 'invalid_url'],
  ['custom', 'java\nscript:alert(1)', 'invalid_url'],
])('refuses the %s input %j as %s', (platform, input, errorCode) => {
  expect(parseLinkInput({ platform, input })).toEqual({ errorCode });
});

describe('URL length', () => {
  const parseWebsite = (path) =>
    parseLinkInput({ platform: 'website', input: `https://example.com/${path}` });

  test('accepts 2,048 characters', () => {
    expect(parseWebsite('a'.repeat(2028)).url).toHaveLength(2048);
  });

  test('refuses 2,049 characters', () => {
    expect(parseWebsite('a'.repeat(2029))).toEqual({ errorCode: 'url_too_long' });
  });

  test('counts the percent-encoded form', () => {
    expect(parseWebsite('ä'.repeat(400))).toEqual({ errorCode: 'url_too_long' });
  });
});
