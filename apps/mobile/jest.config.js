const preset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES =
  'lucide-react-native|nativewind|@gorhom|p-limit|quick-lru|yocto-queue|entities|firebase|@firebase';

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/../../dev/mobile'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/test/native-mocks.js',
  ],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
  // Routes are compiled inside the first test that opens them.
  testTimeout: 300_000,
};
