/** An Expo module's `addListener`, over a set of listeners. */
const listening = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

module.exports = { listening };
