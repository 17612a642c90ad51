import { dayOf, toMs } from '#domain/days.js';

const START = '2027-01-06T10:00:00+05:30';

/** A running clock that the server reads and that browsers follow. */
export function sharedClock() {
  let offset = toMs(START) - Date.now();
  const contexts = new Set();
  const now = () => Date.now() + offset;
  const inBrowsers = (move) => Promise.all([...contexts].map(({ clock }) => move(clock)));
  return {
    now,
    today: () => dayOf(now()),
    async lead(context) {
      contexts.add(context.on('close', () => contexts.delete(context)));
      await context.clock.install({ time: now() });
    },
    async set(instant) {
      offset = toMs(instant) - Date.now();
      await inBrowsers((clock) => clock.setSystemTime(now()));
    },
    async advance(ms) {
      offset += ms;
      await inBrowsers((clock) => clock.fastForward(ms));
    },
  };
}
