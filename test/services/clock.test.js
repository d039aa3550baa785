import { clock } from '../../src/services/clock';

test('getNowMs returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.getNowMs()).toBe(1_800_000_000_000);
});
