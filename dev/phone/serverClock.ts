import { CLOCK_HEADER, MovableClock } from '../fakes/movable-clock';

/** The dev server's clock, as of its last reply. */
export const serverClock = new MovableClock();

export function followClock(replyHeaders: Headers): void {
  const serverTime = replyHeaders.get(CLOCK_HEADER);
  if (serverTime) serverClock.moveTo(new Date(serverTime));
}

export async function fetchAndFollowClock(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  followClock(response.headers);
  return response;
}
