import type { SpeedSample } from '@/engine/drive/types';
import type { SpeedFeeds, SpeedSource } from '@/services/speed/types';
import type { Provider } from '@/store/slices/device';

/** Passes the samples that it is given to whichever source the app is watching. */
export function createScriptedSpeed() {
  const watches = new Set<{ provider: Provider; onSample(sample: SpeedSample): void }>();
  const missing = new Set<Provider>();
  let holds = 0;

  const source = (provider: Provider): SpeedSource => ({
    watch(onSample, onUnavailable) {
      const watch = { provider, onSample };
      watches.add(watch);
      if (missing.has(provider)) void Promise.resolve().then(() => watches.has(watch) && onUnavailable());
      return () => void watches.delete(watch);
    },
  });

  const service: SpeedFeeds = {
    foreground: source('foreground'),
    background: source('background'),
    car: source('car'),
    holdBackground() {
      holds++;
      return () => void holds--;
    },
  };
  return {
    ...service,
    /** Sources that report having no speed to give. */
    missing,
    emit: (sample: SpeedSample) =>
      [...watches].forEach(({ provider, onSample }) =>
        onSample(provider === 'car' ? { ...sample, accuracyM: null } : sample),
      ),
    watching: () => [...watches].map(({ provider }) => provider),
    holds: () => holds,
  };
}
