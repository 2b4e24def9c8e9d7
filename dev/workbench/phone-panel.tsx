import { useState } from 'react';

import type { Rig } from '../rig';
import { Group, Switch } from './controls';

function PhonePanel({ rig: { focus, lifecycle, unlocks } }: { rig: Rig }) {
  const [others, setOthers] = useState({ prompt: false, call: false });
  const [inBackground, setInBackground] = useState(false);

  function handleOthers(change: Partial<typeof others>) {
    const next = { ...others, ...change };
    setOthers(next);
    focus.change(next.call ? 'interrupt' : 'regain');
    if (next.prompt) focus.change('duck');
  }

  function handleBackground(on: boolean) {
    setInBackground(on);
    lifecycle.setInFront(!on);
  }

  return (
    <Group title="Interruptions">
      <Switch label="Navigation prompt" on={others.prompt} onChange={(prompt) => handleOthers({ prompt })} />
      <Switch label="Phone call" on={others.call} onChange={(call) => handleOthers({ call })} />
      <Switch label="App in the background" on={inBackground} onChange={handleBackground} />
      <div className="row">
        <button onClick={unlocks.unlock}>Unlock the screen</button>
        <button onClick={() => focus.change('outputLost')}>Lose Bluetooth</button>
      </div>
    </Group>
  );
}

export default PhonePanel;
