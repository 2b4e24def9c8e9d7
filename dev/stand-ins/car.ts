import type { CarCatalogue, CarCommand, Connection, MediaCard } from '@/engine/car/types';
import type { CarMedia } from '@/services/car/types';
import { createChannel } from '@/utils/channel';

import { createSignal } from '../signal';

type CarScreen = {
  connection: Connection;
  catalogue: CarCatalogue | null;
  card: MediaCard | null;
  notice: string | null;
};

/** A head unit: it shows what the app gives it, and sends back what the driver presses or says. */
export function createCarEmulator() {
  const screen = createSignal<CarScreen>({ connection: 'none', catalogue: null, card: null, notice: null });
  const connections = createChannel<Connection>();
  const commands = createChannel<CarCommand>();
  const queued: CarCommand[] = [];
  let saved: CarCatalogue | null = null;

  const service: CarMedia = {
    setCatalogue(catalogue) {
      saved = catalogue;
      screen.set({ catalogue });
    },
    clearCatalogue: () => void (saved = null),
    setCard: (card) => screen.set({ card }),
    showNotice: (notice) => screen.set({ notice }),
    connection: () => screen.get().connection,
    onConnection: connections.subscribe,
    onCommand(listener) {
      queued.splice(0).forEach(listener);
      return commands.subscribe(listener);
    },
  };
  return {
    ...service,
    screen,
    /** What a cold start would show. */
    savedCatalogue: () => saved,
    connect(connection: Connection) {
      screen.set({ connection, notice: null });
      connections.emit(connection);
    },
    send(command: CarCommand) {
      screen.set({ notice: null });
      if (commands.listenerCount() > 0) commands.emit(command);
      else queued.push(command);
    },
  };
}
