const Runtime = require('jest-runtime').default;

/**
 * Has `jest.resetModules()` forget only the app's own modules. That restarts the app in a few
 * milliseconds, while React Native, the test library and the doubles stay as they are.
 */
module.exports = class AppRuntime extends Runtime {
  resetModules() {
    for (const path of this._moduleRegistry.keys()) {
      const isApp = /^[\\/](app|components|lib|modules)[\\/]/.test(
        path.replace(this._config.rootDir, ''),
      );
      if (isApp) this._moduleRegistry.delete(path);
    }
  }
};
