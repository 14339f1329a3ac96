export default {
  rootDir: '../..',
  roots: ['<rootDir>/test/mobile', '<rootDir>/mobile'],
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/mobile/*.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'android' } },
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/setUp.js'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
