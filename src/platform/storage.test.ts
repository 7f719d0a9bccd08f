import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getMany(keys) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
    },
  }),
}));

it("reads more keys than SQLite's variable limit", async () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `place:${index}`);

  const values = await createStorage().getMany(keys);

  expect(Object.keys(values)).toEqual(keys);
});
