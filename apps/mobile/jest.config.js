const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [expoPattern, ...otherPatterns] = transformIgnorePatterns;
const ESM_ONLY_PACKAGES = 'uuid|immer|react-redux';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [expoPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`), ...otherPatterns],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/flows/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'data',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
