import { getPinDelayMs } from './pinDelay';

describe('getPinDelayMs', () => {
  it.each([
    [0, 0],
    [4, 0],
    [5, 30],
    [6, 60],
    [9, 480],
    [10, 900],
    [5000, 900],
  ])('follows %i wrong PINs with %i s', (failureCount, seconds) => {
    expect(getPinDelayMs(failureCount)).toBe(seconds * 1000);
  });
});
