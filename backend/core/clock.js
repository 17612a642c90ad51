/** The one source of time, in epoch milliseconds. Tests and the demo pass a clock of their own. */
export const systemClock = { now: () => Date.now() };
