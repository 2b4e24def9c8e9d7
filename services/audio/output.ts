import { createTrack, type Track, type TrackOptions } from './track';
import type { Context } from './web-audio';

export type Output = {
  /** Keeps the output running with no track on it, so that it starts up while sounds decode. */
  hold(held: boolean): void;
  addTrack(options: TrackOptions): Track;
};

/**
 * Owns the context: makes it on first use, and runs it only while it is held or has a track.
 * A context that refuses is thrown away with its tracks, and `onLost` is told.
 */
export function createOutput(createContext: () => Context, onLost: () => void): Output {
  const tracks = new Set<Track>();
  let context: Context | null = null;
  let held = false;
  let running = false;
  let switching = false;

  const open = () => (context ??= createContext());
  const needed = () => held || tracks.size > 0;

  function discard() {
    tracks.forEach((track) => track.abandon());
    // It is already broken, so a failure to close changes nothing.
    context?.close().catch(() => {});
    context = null;
    held = running = false;
  }

  /** Natively `resume` and `suspend` run on a thread pool, so only one may be under way. */
  async function settle() {
    if (switching) return;
    switching = true;
    try {
      while (running !== needed()) {
        running = needed();
        await (running ? open().resume() : open().suspend());
      }
      switching = false;
    } catch {
      discard();
      switching = false;
      onLost();
    }
  }

  /** The system stops a context without asking, for a call say. */
  function wake() {
    if (!switching) running = context?.state === 'running';
    return settle();
  }

  return {
    hold(value) {
      held = value;
      void (held ? wake() : settle());
    },
    addTrack(options) {
      const track = createTrack(open(), {
        ...options,
        onGone() {
          tracks.delete(track);
          options.onGone?.();
          void settle();
        },
      });
      tracks.add(track);
      void wake();
      return track;
    },
  };
}
