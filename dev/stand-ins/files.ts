import type { FileExchange } from '@/services/files/types';

/** A download in place of the share sheet, and the browser's file dialog in place of the system's picker. */
export function createBrowserFiles() {
  let offered: Blob | null = null;

  const service: FileExchange = {
    async share(name, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
    forgetShared() {},
    pick: () =>
      new Promise((resolve) => {
        if (offered) {
          resolve(offered);
          offered = null;
          return;
        }
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
        input.click();
      }),
  };
  return {
    ...service,
    /** Makes the next pick give this text, with no dialog. */
    offer: (text: string) => void (offered = new Blob([text])),
  };
}
