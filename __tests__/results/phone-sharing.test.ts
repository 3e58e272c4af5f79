import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createPhoneSharing } from '@/services/phoneSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { name: 'report.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };

async function shareReport(outcome = async () => undefined) {
  let copy;
  shareAsync.mockImplementation((uri) => {
    copy = new File(uri);
    return outcome();
  });
  await Promise.allSettled([createPhoneSharing().share(REPORT)]);
  return copy;
}

describe('a shared copy', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('can still be read just after the share sheet closes', async () => {
    const copy = await shareReport();
    expect([...(await copy.bytes())]).toEqual([1, 2, 3]);
  });

  test.each([
    ['succeeded', async () => undefined],
    ['failed', () => Promise.reject(new Error('No share sheet'))],
  ])('is deleted a minute after sharing %s', async (_how, outcome) => {
    const copy = await shareReport(outcome);
    jest.advanceTimersByTime(60_000);
    expect(copy.exists).toBe(false);
  });

  test('is deleted at the next launch if the app was closed first', async () => {
    const copy = await shareReport();
    createPhoneSharing();
    expect(copy.exists).toBe(false);
  });
});
