// A member's unfinished work outlives their session. Each key holds the member's id, so no other account reads it.
import AsyncStorage from '@react-native-async-storage/async-storage';

function getKey(userId: string, name: string): string {
  return `member.${userId}.${name}`;
}

async function listKeys(userId: string, namePrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(getKey(userId, namePrefix)));
}

export async function readMemberValue<Value>(userId: string, name: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(getKey(userId, name))) ?? 'null');
}

export async function listMemberValues<Value>(userId: string, namePrefix: string): Promise<Value[]> {
  const valuesByKey = await AsyncStorage.getMany(await listKeys(userId, namePrefix));
  return Object.values(valuesByKey).flatMap(json => (json === null ? [] : [JSON.parse(json) as Value]));
}

export function writeMemberValue(userId: string, name: string, value: object): Promise<void> {
  return AsyncStorage.setItem(getKey(userId, name), JSON.stringify(value));
}

export function removeMemberValue(userId: string, name: string): Promise<void> {
  return AsyncStorage.removeItem(getKey(userId, name));
}

export async function clearMemberStorage(userId: string): Promise<void> {
  await AsyncStorage.removeMany(await listKeys(userId, ''));
}
