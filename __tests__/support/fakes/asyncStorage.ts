// The package's own mock would read back a row of any size, which Android does not.
const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

export const disk = new Map<string, string>();

function read(name) {
  const value = disk.get(name) ?? null;
  if (value?.length > ANDROID_ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default {
  getAllKeys: async () => [...disk.keys()],
  getItem: async (name) => read(name),
  setItem: async (name, value) => void disk.set(name, value),
  removeItem: async (name) => void disk.delete(name),
  multiGet: async (names) => names.map((name) => [name, read(name)]),
  multiSet: async (rows) => rows.forEach(([name, value]) => disk.set(name, value)),
  multiRemove: async (names) => names.forEach((name) => disk.delete(name)),
};
