import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from './disk';
import { downloads } from './native/fileSystem';
import { resetPicker } from './native/imagePicker';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  disk.reset();
  downloads.clear();
  resetPicker();
  await AsyncStorage.clear();
});
