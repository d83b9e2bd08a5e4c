const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Ends a test file's timers with the file, as quitting the app does. RTK Query's cache timers would
 * otherwise keep the process alive and fire in a destroyed environment.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = new Set();
  #isTornDown = false;

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...timerArguments) => {
        const timer = startTimer(...timerArguments);
        if (this.#isTornDown) clearTimeout(timer);
        else this.#timers.add(timer);
        return timer;
      };
    }
  }

  async teardown() {
    this.#isTornDown = true;
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
