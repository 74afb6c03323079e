function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    // These layers import no React Native code; vitest runs their tests.
    testPathIgnorePatterns: ['<rootDir>/src/(api|database|services|store)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
