/** jest-expo already backs expo-file-system with an in-memory native module. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

export async function resetNativeStorage(): Promise<void> {
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
}
