const { TestEnvironment } = require('jest-environment-node');

const HOME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(zone) {
  process.env.TZ = zone;
}

/** A test sees only a copy of `process.env`, so it gets a global that changes the real time zone. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(HOME_ZONE);
    await super.teardown();
  }
};
