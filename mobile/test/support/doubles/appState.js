const { AppState } = require('react-native');
const { listening } = require('./listening');

const listeners = new Set();
const destroyListeners = new Set();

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
  /** Android, when the app is swiped away while its service keeps the process alive. */
  destroyActivity() {
    appState.set('background');
    appState.activityDestroyed = true;
    destroyListeners.forEach((listener) => listener());
  },
  endProcess() {
    listeners.clear();
    destroyListeners.clear();
    appState.activityDestroyed = false;
  },
  reset: () => appState.set('active'),
};

const activityLifecycle = {
  addListener: (_event, listener) => listening(destroyListeners)(listener),
};

module.exports = { appState, activityLifecycle };
