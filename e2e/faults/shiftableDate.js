// Runs before the app in the page, and before `serve`. Only the wall clock moves, as on a real host.
{
  const TrueDate = Date;
  const wallClock = (globalThis.wallClock = { offByMs: 0, trueNow: TrueDate.now });
  const now = () => TrueDate.now() + wallClock.offByMs;
  globalThis.Date = new Proxy(TrueDate, {
    construct: (_date, given, kind) =>
      Reflect.construct(TrueDate, given.length > 0 ? given : [now()], kind),
    get: (_date, name) => (name === 'now' ? now : TrueDate[name]),
  });
}
