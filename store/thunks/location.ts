import { canStillAsk, type LocationProblem } from '@/engine/drive/access';

import { selectSettings } from '../selectors/saved';
import { deviceChanged, locationChecked } from '../slices/device';
import type { Thunk } from '../types';
import { changeSettings } from './settings';

export const checkLocation =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { location }) =>
    void dispatch(locationChecked(await location.status()));

/** Shows the system's first prompt, and then, if the second is still to come, our explanation of it. */
export const askForLocation =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { location }) => {
    if (getState().device.asking) return;
    dispatch(deviceChanged({ asking: 'foreground' }));
    await location.requestForeground();
    await dispatch(checkLocation());

    const status = getState().device.location;
    const unasked = status?.foreground === 'granted' && status.background === 'undetermined';
    const { backgroundAnswer } = selectSettings(getState());
    // iOS forgets at each launch that it has prompted. Asking again shows nothing, and reveals the answer.
    if (unasked && backgroundAnswer === 'continue') return dispatch(askForBackground());
    dispatch(deviceChanged({ asking: unasked && !backgroundAnswer ? 'explanation' : null }));
  };

export const askForBackground =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    dispatch(deviceChanged({ asking: 'background' }));
    void dispatch(changeSettings({ backgroundAnswer: 'continue' }));
    await location.requestBackground();
    await dispatch(checkLocation());
    dispatch(deviceChanged({ asking: null }));
  };

export const declineBackground = (): Thunk => (dispatch) => {
  dispatch(deviceChanged({ asking: null }));
  void dispatch(changeSettings({ backgroundAnswer: 'notNow' }));
};

export const mendLocation =
  (problem: LocationProblem): Thunk =>
  (dispatch, getState, { location }) => {
    const status = getState().device.location;
    if (!status || !canStillAsk(status, problem)) location.openSettings(problem);
    else if (problem === 'denied') void dispatch(askForLocation());
    else dispatch(deviceChanged({ asking: 'explanation' }));
  };
