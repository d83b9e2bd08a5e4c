import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

afterEach(() => jest.useRealTimers());

it('follows the clock while the screen stays open', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') });
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.toISOString()).toBe('2027-01-10T00:01:00.000Z');
});
