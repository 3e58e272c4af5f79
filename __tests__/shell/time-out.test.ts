import { api } from '@/services/api';
import { provideServices } from '@/services/services';
import { useSession } from '@/stores/session';
import { interceptNext } from '../support/network';
import { createServices } from '../support/services';

afterEach(() => jest.useRealTimers());

test('a silent server is given ten seconds, and signs nobody out', async () => {
  jest.useFakeTimers();
  provideServices(createServices());
  useSession.setState({ status: 'signedIn', token: 'sample' });
  interceptNext('GET /sync', () => new Promise(() => {}));
  const failures = [];
  api.get('/sync').catch(({ code }) => failures.push(code));

  await jest.advanceTimersByTimeAsync(9_999);
  expect(failures).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(failures).toEqual(['timed_out']);
  expect(useSession.getState().status).toBe('signedIn');
});
