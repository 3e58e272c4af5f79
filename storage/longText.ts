import AsyncStorage from '@react-native-async-storage/async-storage';

// Android writes a row of any size, but cannot read back one of more than 2 MB.
const ROW_CHARACTERS = 500_000;

const rowNames = (name: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${name}#${index}`);

async function storedRowNames(name: string): Promise<string[]> {
  const names = await AsyncStorage.getAllKeys();
  return names.filter((stored) => stored.startsWith(`${name}#`));
}

/** Empty when nothing is stored. */
export async function readLongText(name: string): Promise<string> {
  const names = rowNames(name, (await storedRowNames(name)).length);
  if (names.length === 0) return '';
  const rows = new Map(await AsyncStorage.multiGet(names));
  return names.map((row) => rows.get(row)).join('');
}

export async function writeLongText(name: string, text: string): Promise<void> {
  const names = rowNames(name, Math.ceil(text.length / ROW_CHARACTERS));
  await AsyncStorage.multiSet(
    names.map((row, index) => [
      row,
      text.slice(index * ROW_CHARACTERS, (index + 1) * ROW_CHARACTERS),
    ]),
  );
  const leftOver = (await storedRowNames(name)).filter((row) => !names.includes(row));
  if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver);
}

export async function removeAllUnder(prefix: string): Promise<void> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix));
  if (names.length > 0) await AsyncStorage.multiRemove(names);
}
