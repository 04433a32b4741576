const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@iconify-icons',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/screens/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/device.js'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
});

export default { projects: [project('ios'), project('android')], testTimeout: 120_000 };
