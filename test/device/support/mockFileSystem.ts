// Import this module before the adapter under test.

jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('./expoFileSystem'));
// Temporary directories are named by UUID.
jest.mock('expo-crypto', () => require('./expoCrypto'));
