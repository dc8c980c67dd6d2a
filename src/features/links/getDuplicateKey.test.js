import { getDuplicateKey } from './getDuplicateKey';

test.each(['https://bücher.example/neu', 'https://xn--bcher-kva.example/neu'])(
  'uses the ASCII host of %s',
  (url) => {
    expect(getDuplicateKey({ handle: null, url })).toBe('xn--bcher-kva.example/neu');
  },
);
