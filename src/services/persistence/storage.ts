import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../../config/app';
import { LIMITS } from '../../config/limits';
import { Problem } from '../problem';
import type { Sized } from '../text';

type Key = keyof typeof STORAGE_KEYS;

export async function readStored(key: Key): Promise<string | null> {
  try {
    return await AsyncStorage.getItem(STORAGE_KEYS[key]);
  } catch {
    throw new Problem('readFailed');
  }
}

/** Android would accept a larger value and then fail to read it, so the limit is checked before writing. */
export async function writeStored(key: Key, { text, bytes }: Sized): Promise<void> {
  if (bytes > LIMITS.storedBytes) throw new Problem('storageFull');
  try {
    await AsyncStorage.setItem(STORAGE_KEYS[key], text);
  } catch {
    throw new Problem('writeFailed');
  }
}
