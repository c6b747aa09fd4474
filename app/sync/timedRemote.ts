import pTimeout from 'p-timeout';
import type { ServerClock } from './clock';
import type { Remote } from './ports';

const WRITE = { milliseconds: 10_000 };
/** Long enough for a function's cold start, or a page of history on a slow link. */
const SLOW = { milliseconds: 25_000 };

/** Gives every request a time-out, for networks that connect and pass nothing, and sets the clock by each reply. */
export const timedRemote = (remote: Remote, clock: ServerClock): Remote => ({
  async call(name, input) {
    const askedAt = clock.now();
    const reply = await pTimeout(remote.call(name, input), SLOW);
    // A reply can be long on its way, so it only corrects a clock that it proves wrong.
    if (reply.serverTime < askedAt || reply.serverTime > clock.now()) await clock.learn(reply.serverTime);
    return reply;
  },
  createMessages: (...request) => pTimeout(remote.createMessages(...request), WRITE),
  read: (...request) => pTimeout(remote.read(...request), WRITE),
  update(scope, id, change) {
    // A transaction whose read comes back after the time-out must not write over what was sent since.
    let isGivenUp = false;
    const request = remote.update(scope, id, (current) => (isGivenUp ? current : change(current)));
    return pTimeout(request, WRITE).finally(() => (isGivenUp = true));
  },
  olderMessages: (...request) => pTimeout(remote.olderMessages(...request), SLOW),
  listen: (...request) => remote.listen(...request),
  reconnect: () => remote.reconnect(),
});
