import native, { WAKE_TASK } from '@/modules/car-media';
import { registerPendingTask, removing } from '@/services/native';

import type { CarMedia } from './types';

export function createDeviceCar(): CarMedia {
  registerPendingTask(WAKE_TASK);
  return {
    setCatalogue: (catalogue) => native.setCatalogue(JSON.stringify(catalogue)),
    clearCatalogue: () => native.clearCatalogue(),
    setCard: (card) => native.setCard(card),
    showNotice: (text) => native.showNotice(text),
    connection: () => native.getConnection(),
    onConnection(listener) {
      let last = native.getConnection();
      return removing(
        native.addListener('onConnection', ({ connection }) => {
          if (connection === last) return;
          last = connection;
          listener(connection);
        }),
      );
    },
    onCommand: (listener) => removing(native.addListener('onCommand', listener)),
  };
}
