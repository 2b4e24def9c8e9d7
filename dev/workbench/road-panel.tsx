import { useState, type ChangeEvent } from 'react';

import { checkDriveFileSize, parseDriveFile } from '../drive-file';
import type { Road } from '../road';
import { ROUTES, type RouteName } from '../routes';
import { Choice, Glyph, Group, Switch, useSignal } from './controls';
import Pedals from './pedals';

const SCRIPTS = Object.entries(ROUTES).map(([name, { title }]): [RouteName, string] => [
  name as RouteName,
  title,
]);

function RoadPanel({ road }: { road: Road }) {
  const { source, file, rate, force, signalLost, rolling, speedMps } = useSignal(road.state);
  const [problem, setProblem] = useState('');

  async function handleFile({ target }: ChangeEvent<HTMLInputElement>) {
    const picked = target.files?.[0];
    if (!picked) return;
    try {
      checkDriveFileSize(picked.size);
      road.choose('file', { name: picked.name, samples: parseDriveFile(await picked.text()) });
      setProblem('');
    } catch (error) {
      setProblem(`Cannot read ${picked.name}: ${(error as Error).message}`);
    }
    target.value = '';
  }

  return (
    <Group title="Road" aside={rolling ? `${speedMps.toFixed(1)} m/s` : 'parked'}>
      <Choice
        label="Drive"
        value={source}
        options={[...SCRIPTS, ['pedals', 'Pedals']]}
        onChange={(next) => road.choose(next)}
      />
      <label className="file" data-chosen={source === 'file'}>
        <Glyph name="file-delimited-outline" />
        {source === 'file' && file
          ? `${file.name}, ${file.samples.length} rows`
          : 'Load a recorded drive (CSV)'}
        <input type="file" accept=".csv,.tsv,.txt" aria-label="Load a recorded drive" onChange={handleFile} />
      </label>
      {problem && (
        <p role="alert" className="problem">
          {problem}
        </p>
      )}
      <Choice
        label="Time"
        value={rate}
        options={[
          [1, '×1'],
          [10, '×10'],
          [60, '×60'],
        ]}
        onChange={road.setRate}
      />
      <Pedals road={road} />
      <Choice
        label="Foot on the pedals"
        value={force}
        options={[
          ['light', 'Light'],
          ['firm', 'Firm'],
          ['hard', 'Hard'],
        ]}
        onChange={(next) => road.state.set({ force: next })}
      />
      <Switch
        label="Lose the GPS signal"
        on={signalLost}
        onChange={(lost) => road.state.set({ signalLost: lost })}
      />
    </Group>
  );
}

export default RoadPanel;
