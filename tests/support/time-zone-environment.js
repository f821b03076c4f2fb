const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test has only a copy of process.env, so the real time zone has to be changed from out here.
module.exports = class ZoneEnvironment extends ReactNativeEnvironment {
  usualZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.usualZone;
    await super.teardown();
  }
};
