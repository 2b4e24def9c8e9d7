import { useState } from 'react';

import { STORAGE_KEYS } from '@/constants/storage';
import { writeBackup, type Backup } from '@/engine/records/backup';
import { deviceStorage } from '@/services/storage/device';
import { selectSettings } from '@/store/selectors/saved';
import { importBackup } from '@/store/thunks/backup';

import { storageFaults, type Rig } from '../rig';
import { sampleMixes, sampleTrips } from '../sample-data';
import { Group, Switch } from './controls';

function FaultSwitch({ access, label }: { access: 'read' | 'write'; label: string }) {
  const [fails, setFails] = useState(() => storageFaults.has(access));

  function handleChange(on: boolean) {
    storageFaults.set(access, on);
    setFails(on);
  }
  return <Switch label={label} on={fails} onChange={handleChange} />;
}

async function corruptMixes() {
  const text = (await deviceStorage.get(STORAGE_KEYS.mixes)) ?? '[]';
  await deviceStorage.set(STORAGE_KEYS.mixes, text.slice(0, -1));
  window.location.reload();
}

function DataPanel({ rig: { core, files, clock } }: { rig: Rig }) {
  function load(data: Partial<Backup>) {
    files.offer(
      writeBackup({ settings: selectSettings(core.store.getState()), mixes: [], trips: [], ...data }),
    );
    void core.store.dispatch(importBackup());
  }

  return (
    <Group title="Stored data">
      <div className="row">
        <button onClick={() => load({ mixes: sampleMixes() })}>Load sample mixes</button>
        <button onClick={() => load({ trips: sampleTrips(clock.now(), 36, 35) })}>Load sample trips</button>
      </div>
      <FaultSwitch access="read" label="Reads fail" />
      <FaultSwitch access="write" label="Writes fail" />
      <div className="row">
        <button onClick={() => window.location.reload()}>Kill and relaunch</button>
        <button onClick={corruptMixes}>Corrupt the mixes</button>
      </div>
    </Group>
  );
}

export default DataPanel;
