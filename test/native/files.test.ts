import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFiles } from '@/services/files/device';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({ Platform: {} }));

test.each([
  ['ios', "the picker's copy is deleted", 1],
  ['android', "the user's own file is kept", 0],
])('on %s, once a backup has been read, %s', async (os, _outcome, deletions) => {
  Platform.OS = os;
  const file = { size: 2, text: async () => '{}', delete: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ result: file });
  const picked = await deviceFiles.pick();
  expect(file.delete).not.toHaveBeenCalled();
  expect([picked.size, await picked.text()]).toEqual([2, '{}']);
  expect(file.delete).toHaveBeenCalledTimes(deletions);
});

test('a cancelled pick is null', async () => {
  Platform.OS = 'ios';
  File.pickFileAsync.mockResolvedValue({ result: null });
  expect(await deviceFiles.pick()).toBeNull();
});
