import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useSyncExternalStore, type ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import type { Signal } from '../signal';

export const useSignal = <T,>(signal: Signal<T>) => useSyncExternalStore(signal.subscribe, signal.get);

export const Glyph = ({ name }: { name: IconName }) => (
  <span aria-hidden className="glyph">
    {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
  </span>
);

export const Group = ({ title, aside, children }: { title: string; aside?: string; children: ReactNode }) => (
  <section className="group" aria-label={title}>
    <h2>
      {title} <small>{aside}</small>
    </h2>
    {children}
  </section>
);

type ChoiceProps<Value> = {
  label: string;
  value: Value;
  options: [Value, string][];
  onChange(value: Value): void;
};

export function Choice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="field" role="group" aria-label={label}>
      <span className="label">{label}</span>
      <div className="row">
        {options.map(([option, title]) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {title}
          </button>
        ))}
      </div>
    </div>
  );
}

export const Switch = ({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) => (
  <label className="switch">
    {label}
    <input type="checkbox" role="switch" checked={on} onChange={(event) => onChange(event.target.checked)} />
  </label>
);
