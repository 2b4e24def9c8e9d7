import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from './types';

const outbox = () => new Directory(Paths.cache, 'backups');

function forgetShared(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

export const deviceFiles: FileExchange = {
  async share(name, json) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next export.
    forgetShared();
    const file = new File(outbox(), name);
    file.create({ intermediates: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  forgetShared,
  async pick() {
    // Any type of file, since mail and chat apps relabel JSON.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file || Platform.OS !== 'ios') return file;
    // Android hands over the user's own file. iOS makes a copy, which must not outlive "Delete all data".
    return { size: file.size, text: () => file.text().finally(() => file.delete()) };
  },
};
