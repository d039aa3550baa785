const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Runs a test file in the zone of its `@time-zone` docblock pragma. The file
 * cannot set `TZ` itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = context.docblockPragmas['time-zone'];
    this.defaultTimeZone = process.env.TZ;
  }

  setup() {
    process.env.TZ = this.timeZone;
    return super.setup();
  }

  teardown() {
    process.env.TZ = this.defaultTimeZone;
    return super.teardown();
  }
};
