import { parseLinkInput } from './parseLinkInput';
import { PLATFORMS } from './platforms';

const SEED = 20_270_108;
const SAMPLE_COUNT = 200;
const DIGITS = [...'0123456789'];
const ALPHANUMERIC = [...'abcdefghijklmnopqrstuvwxyzABCXYZ', ...DIGITS];
const ALPHABETS = [
  ALPHANUMERIC,
  [...ALPHANUMERIC, ...'._-._-'],
  [...ALPHANUMERIC, ...'äßéनमूمثا'],
  [...ALPHANUMERIC, ..."%+&=!'()*~,;$ /?#😀"],
];

/** Returns a Lehmer generator of integers in [0, limit). */
function createRandom(seed) {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function generateText(getRandom, alphabet, length) {
  return Array.from({ length }, () => alphabet[getRandom(alphabet.length)]).join('');
}

function generateInput(getRandom, { inputKind, hosts }) {
  if (inputKind === 'phone') return `+${generateText(getRandom, DIGITS, 11 + getRandom(2))}`;
  const text = generateText(getRandom, ALPHABETS[getRandom(ALPHABETS.length)], 1 + getRandom(15));
  if (inputKind === 'handle' && getRandom(2) === 0) return `@${text}`;
  return `${hosts[getRandom(hosts.length)] ?? 'example.com'}/${text}`;
}

test.each(PLATFORMS)('parsing a built $id URL returns the same link', (platform) => {
  const getRandom = createRandom(SEED);
  const parseInput = (input) => parseLinkInput({ platform: platform.id, input });
  const expected = Array.from({ length: SAMPLE_COUNT }, () => generateInput(getRandom, platform))
    .map(parseInput)
    .filter((result) => !result.errorCode);

  const actual = expected.map((link) => parseInput(link.url));

  expect(expected.length).toBeGreaterThan(SAMPLE_COUNT / 5);
  expect(actual).toEqual(expected);
});
