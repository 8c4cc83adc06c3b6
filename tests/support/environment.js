const preset = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(preset.testEnvironment);

const DEFAULT_ZONE = 'America/New_York';

// A test's own process.env is a copy, so the zone has to be set from out here.
module.exports = class ZonedEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = DEFAULT_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};
