import { STORAGE_KEYS } from '@/constants/storage';
import type { Trip } from '@/engine/drive/types';
import type { Mix } from '@/engine/mix/types';
import { salvageMixes, salvageSettings } from '@/engine/records/salvage';
import type { Settings } from '@/engine/settings';
import type { Services } from '@/services/types';

import { createDesk, NewerFormatError, retryOnce } from './desk';
import { createEntry, type Entry } from './entry';
import { createTripArchive, type TripArchive } from './trip-archive';

export type SavedData = { settings: Settings; mixes: Mix[]; trips: Trip[]; hasOlderTrips: boolean };
type StorageProblem = 'readFailed' | 'dataDamaged' | 'dataTooNew' | 'writeFailed' | 'deleteFailed';

type Shelves = { settings: Entry<Settings>; mixes: Entry<Mix[]>; archive: TripArchive };
type Step = (shelves: Shelves) => Promise<void>;
type Listener = { onData(data: SavedData): void; onProblem(problem: StorageProblem): void };

const isOurs = (key: string) => Object.values(STORAGE_KEYS).some((ours) => key.split('.')[0] === ours);

export type Vault = ReturnType<typeof createVault>;

/**
 * Everything that is stored. A change shows at once and is written in its turn.
 * Each call resolves to whether storage did its part; a failure is reported, and tried again with the next change.
 */
export function createVault({ storage, newId }: Services, defaults: Settings, listener: Listener) {
  const problems = new Set<StorageProblem>();
  let shelves = openShelves();
  let wipeOwed = false;
  let queue = Promise.resolve(true);

  function openShelves(): Shelves {
    const desk = createDesk(storage, newId, () => problems.add('dataDamaged'));
    return {
      settings: createEntry(desk, STORAGE_KEYS.settings, defaults, (data) => salvageSettings(data, defaults)),
      mixes: createEntry<Mix[]>(desk, STORAGE_KEYS.mixes, [], salvageMixes),
      archive: createTripArchive(desk),
    };
  }

  function publish() {
    const { settings, mixes, archive } = shelves;
    listener.onData({
      settings: settings.value(),
      mixes: mixes.value(),
      trips: archive.trips(),
      hasOlderTrips: archive.hasOlder(),
    });
  }

  async function attempt(work: Promise<void>, problem: StorageProblem | null): Promise<boolean> {
    try {
      await work;
      return true;
    } catch (error) {
      if (problem) problems.add(error instanceof NewerFormatError ? 'dataTooNew' : problem);
      return false;
    }
  }

  async function removeEverything() {
    const keys = (await storage.keys()).filter(isOurs);
    if (keys.length > 0) await storage.remove(keys);
    wipeOwed = false;
  }

  /** One step's failure does not stop the next, but nothing comes before a wipe that is still owed. */
  async function perform(problem: StorageProblem | null, steps: Step[]): Promise<boolean> {
    if (wipeOwed && !(await attempt(retryOnce(removeEverything), 'deleteFailed'))) return false;
    const current = shelves;
    let succeeded = true;
    for (const step of steps) succeeded = (await attempt(step(current), problem)) && succeeded;
    return succeeded;
  }

  function enqueue(problem: StorageProblem | null, ...steps: Step[]): Promise<boolean> {
    queue = queue.then(() => perform(problem, steps));
    // Apart from the queue, so that a listener that throws cannot jam it.
    return queue.then((succeeded) => {
      publish();
      problems.forEach((found) => listener.onProblem(found));
      problems.clear();
      return succeeded;
    });
  }

  const flush = ({ quietly = false } = {}) =>
    enqueue(
      quietly ? null : 'writeFailed',
      ({ settings }) => settings.flush(),
      ({ mixes }) => mixes.flush(),
      ({ archive }) => archive.flush(),
    );

  return {
    read: (...steps: Step[]) => enqueue('readFailed', ...steps),
    flush,
    /** `quietly` leaves a failure unreported, for a change that the user did not make and that will come again. */
    change(edit: (shelves: Shelves) => void, options?: { quietly: boolean }) {
      edit(shelves);
      publish();
      return flush(options);
    },
    wipe() {
      shelves = openShelves();
      wipeOwed = true;
      publish();
      return enqueue('deleteFailed');
    },
  };
}
