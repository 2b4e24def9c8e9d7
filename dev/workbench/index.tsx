import './workbench.css';

import { useState, type ReactNode } from 'react';

import type { Rig } from '../rig';
import { Glyph } from './controls';
import DataPanel from './data-panel';
import HeadUnit from './head-unit';
import LocationPanel from './location-panel';
import PhonePanel from './phone-panel';
import RoadPanel from './road-panel';

/** The app in a phone's frame, beside the controls that play the road, the car and the system. */
function Workbench({ rig, children }: { rig: Rig; children: ReactNode }) {
  const [unfolded, setUnfolded] = useState(false);

  return (
    <div className="workbench" data-unfolded={unfolded}>
      <main className="phone">{children}</main>
      <aside className="panel" aria-label="Workbench">
        <header>
          <h1>Workbench</h1>
          <p>
            This panel plays the road, the car and the phone’s system. Begin a drive in the app, with your
            sound on.
          </p>
        </header>
        <div className="column">
          <RoadPanel road={rig.road} />
          <LocationPanel rig={rig} />
        </div>
        <div className="column">
          <HeadUnit car={rig.car} />
          <PhonePanel rig={rig} />
          <DataPanel rig={rig} />
        </div>
      </aside>
      <button
        className="fold"
        aria-label="Workbench"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
      >
        <Glyph name={unfolded ? 'close' : 'wrench'} />
      </button>
    </div>
  );
}

export default Workbench;
