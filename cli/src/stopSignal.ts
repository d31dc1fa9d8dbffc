/** The listeners stay: npm passes on a Ctrl-C that we also get, and it must not cut a write short. */
export const stopSignal = () =>
  new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
