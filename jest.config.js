// Far from UTC and off the whole hour, so a slip into local time fails a test.
process.env.TZ = 'Pacific/Chatham';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!(@exodus/bytes|encoding-sniffer)/)'],
    },
  ],
};
