const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `setTimeZone('Pacific/Auckland')`. Jest hands each test a copy of
 * `process.env`, so the real variable can only be set from out here. Every test
 * starts in UTC.
 */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    process.env.TZ = 'UTC';
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = 'UTC';
    }
  }
};
