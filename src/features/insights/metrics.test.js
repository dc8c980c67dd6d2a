import { findPeakIndex, getAxisMaximum } from './metrics';

describe('getAxisMaximum', () => {
  it.each([
    [0, 2],
    [3, 4],
    [10, 10],
    [22, 30],
    [36, 40],
    [1234, 1300],
  ])('rounds the peak %i up to %i', (currentCount, expectedMaximum) => {
    expect(getAxisMaximum([{ currentCount, previousCount: 0 }])).toBe(expectedMaximum);
  });

  it('covers the previous period', () => {
    expect(getAxisMaximum([{ currentCount: 1, previousCount: 7 }])).toBe(8);
  });
});

describe('findPeakIndex', () => {
  it('prefers the latest of equal peaks', () => {
    expect(findPeakIndex([5, 2, 5, 0].map((currentCount) => ({ currentCount })))).toBe(2);
  });
});
