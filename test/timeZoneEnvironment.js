const { TestEnvironment } = require('jest-environment-node');

/** Adds setTimeZone, because a test file only has a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
