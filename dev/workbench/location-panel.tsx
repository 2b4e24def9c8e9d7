import { useEffect, useState } from 'react';

import { changeSettings } from '@/store/thunks/settings';

import type { Rig } from '../rig';
import type { LocationAnswers } from '../stand-ins/location';
import { Choice, Group, Switch } from './controls';

function LocationPanel({ rig: { core, location, lifecycle } }: { rig: Rig }) {
  const [answers, setAnswers] = useState({ ...location.answers });
  const [sentHere, setSentHere] = useState(false);
  useEffect(() => location.onSettingsOpened(() => setSentHere(true)), [location]);

  /** On a phone these change in the system's settings, so the app leaves the front and comes back. */
  function visitSettings(change: () => void) {
    const inFront = lifecycle.inFront();
    lifecycle.setInFront(false);
    change();
    lifecycle.setInFront(inFront);
    setAnswers({ ...location.answers });
    setSentHere(false);
  }
  const answer = (change: Partial<LocationAnswers>) =>
    visitSettings(() => Object.assign(location.answers, change));

  function handleForget() {
    visitSettings(location.forgetPrompts);
    void core.store.dispatch(changeSettings({ backgroundAnswer: null }));
  }

  return (
    <Group title="Permissions">
      {sentHere && (
        <p role="status" className="problem">
          On a phone the system’s settings would open now. Change the answers below.
        </p>
      )}
      <Choice
        label="Location prompt"
        value={answers.foreground}
        options={[
          ['granted', 'Allow'],
          ['approximate', 'Approximate'],
          ['denied', 'Refuse'],
        ]}
        onChange={(foreground) => answer({ foreground })}
      />
      <Choice
        label="Background prompt"
        value={answers.background}
        options={[
          ['granted', 'Allow'],
          ['denied', 'Refuse'],
        ]}
        onChange={(background) => answer({ background })}
      />
      <Switch label="Location services" on={answers.enabled} onChange={(enabled) => answer({ enabled })} />
      <button onClick={handleForget}>Ask again, as on a first launch</button>
    </Group>
  );
}

export default LocationPanel;
