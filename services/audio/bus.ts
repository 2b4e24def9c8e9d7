import { createFader, type Fader } from './fader';
import type { Context, GraphNode } from './web-audio';

export type Bus = {
  value(): number;
  moveTo(target: number, seconds: number): void;
  /** Routes a node through the bus, and returns what disconnects it. */
  attach(context: Context, input: GraphNode): () => void;
};

/**
 * A shared gain that feeds `next`, or the output. Its node exists only while something plays
 * through it: natively an idle gain is not rendered, so its events would pile up and be dropped.
 */
export function createBus(initial: number, next?: Bus): Bus {
  let target = initial;
  let inputs = 0;
  let live: { fader: Fader; detach(): void } | null = null;

  function open(context: Context) {
    const fader = createFader(context, target);
    if (next) return { fader, detach: next.attach(context, fader.node) };
    fader.node.connect(context.destination);
    return { fader, detach: () => fader.node.disconnect() };
  }

  return {
    value: () => live?.fader.value() ?? target,
    moveTo(value, seconds) {
      target = value;
      live?.fader.moveTo(value, seconds);
    },
    attach(context, input) {
      live ??= open(context);
      input.connect(live.fader.node);
      inputs += 1;
      return () => {
        input.disconnect();
        inputs -= 1;
        if (inputs > 0) return;
        live?.detach();
        live = null;
      };
    },
  };
}
