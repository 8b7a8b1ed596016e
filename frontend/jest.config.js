const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'color',
];

/** Every test runs as on both phones. */
module.exports = {
  // On a cold cache, the first test to draw the app also waits for React Native to be transpiled.
  testTimeout: 180_000,
  // Jest would leave one core idle, which on two cores doubles the time.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // Only each library's native half is replaced, so its own JavaScript runs in the tests.
    moduleNameMapper: {
      '/ExpoFileSystem$': '<rootDir>/test/support/native/fileSystem.ts',
      '/ExponentImagePicker$': '<rootDir>/test/support/native/imagePicker.ts',
      '/NativeImageManipulatorModule$': '<rootDir>/test/support/native/imageManipulator.ts',
      '/(ExponentPrint|SharingNativeModule|ExpoIntentLauncher)$':
        '<rootDir>/test/support/native/otherApps.ts',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  })),
};
