import type { CarCatalogue, CarCommand, Connection, MediaCard } from '@/engine/car/types';
import type { Subscribe } from '@/utils/channel';

export type CarMedia = {
  /** Shows the browse tree, and saves it natively for the next cold start. */
  setCatalogue(catalogue: CarCatalogue): void;
  /** Removes everything that was saved natively. */
  clearCatalogue(): void;
  setCard(card: MediaCard): void;
  /** Tells the driver that a request could not be met. */
  showNotice(text: string): void;
  connection(): Connection;
  onConnection: Subscribe<Connection>;
  /** Commands that came before the first listener are delivered to it. */
  onCommand: Subscribe<CarCommand>;
};
