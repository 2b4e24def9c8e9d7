import { registerRootComponent } from 'expo';

import AppLayout from '@/app/layout';

import { createRig } from './rig';
import Workbench from './workbench';

const rig = createRig();

registerRootComponent(() => (
  <Workbench rig={rig}>
    <AppLayout core={rig.core} />
  </Workbench>
));
