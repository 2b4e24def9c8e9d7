import { useEffect } from 'react';

import type { Road } from '../road';
import { Glyph, useSignal } from './controls';

const KEYS: Record<string, 1 | -1> = { ArrowUp: 1, ArrowDown: -1 };

const PEDALS = [
  { pedal: -1, title: 'Brake', icon: 'chevron-double-down', key: '↓' },
  { pedal: 1, title: 'Accelerate', icon: 'chevron-double-up', key: '↑' },
] as const;

function usePedalKeys(road: Road) {
  useEffect(() => {
    function handleKey(event: KeyboardEvent) {
      const taken =
        event.target instanceof Element && event.target.closest('input:not([type=checkbox]), [role=slider]');
      if (taken || !road.state.get().rolling) return;
      const down = event.type === 'keydown';
      if (down && !event.repeat && event.key.toLowerCase() === 'b') road.brakeHarshly();
      const pedal = KEYS[event.key];
      if (!pedal) return;
      event.preventDefault();
      road.press(down ? pedal : 0);
    }
    const listening = new AbortController();
    window.addEventListener('keydown', handleKey, { signal: listening.signal });
    window.addEventListener('keyup', handleKey, { signal: listening.signal });
    return () => listening.abort();
  }, [road]);
}

function Pedals({ road }: { road: Road }) {
  const state = useSignal(road.state);
  usePedalKeys(road);

  return (
    <div className="pedals">
      {PEDALS.map(({ pedal, title, icon, key }) => (
        <button
          key={pedal}
          aria-pressed={state.pedal === pedal}
          onPointerDown={() => road.press(pedal)}
          onPointerUp={() => road.press(0)}
          onPointerLeave={() => road.press(0)}
        >
          <Glyph name={icon} /> {title} <kbd aria-hidden>{key}</kbd>
        </button>
      ))}
      <button className="danger" disabled={state.source === 'file'} onClick={road.brakeHarshly}>
        <Glyph name="car-brake-alert" /> Harsh brake <kbd aria-hidden>B</kbd>
      </button>
    </div>
  );
}

export default Pedals;
