// JSON values in AsyncStorage. A user's keys share a prefix, so that sign-out can remove them.
import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readJson<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function buildUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export async function removeUserData(userId: string): Promise<void> {
  const prefix = buildUserKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
}
