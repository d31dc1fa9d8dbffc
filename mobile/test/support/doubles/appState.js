const { AppState } = require('react-native');

const listeners = new Set();

Object.assign(AppState, {
  currentState: 'active',
  addEventListener(type, listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});

const appState = {
  get onScreen() {
    return AppState.currentState !== 'background';
  },
  set(state) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
  endProcess: () => listeners.clear(),
  reset: () => appState.set('active'),
};

module.exports = { appState };
