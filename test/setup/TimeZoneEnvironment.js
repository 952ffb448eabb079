const { TestEnvironment } = require('jest-environment-node');

const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Provides the global `setTimeZone(name)`, which lasts until the end of the test. A test cannot
 * assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = systemTimeZone;
  }
};
