type Permission = 'granted' | 'denied' | 'undetermined';

export type LocationStatus = {
  foreground: Permission;
  background: Permission;
  /** False when only approximate location was granted. */
  precise: boolean;
  /** False when location is switched off for the whole device. */
  enabled: boolean;
};

export type LocationProblem = 'denied' | 'switchedOff' | 'approximate' | 'background';

/** The first thing that the user would have to mend, or null. */
export function locationProblem(status: LocationStatus): LocationProblem | null {
  if (status.foreground !== 'granted') return 'denied';
  if (!status.enabled) return 'switchedOff';
  if (!status.precise) return 'approximate';
  return status.background === 'granted' ? null : 'background';
}

/** Without background location a drive is still scored while the app is in front. */
export function canScore(status: LocationStatus): boolean {
  const problem = locationProblem(status);
  return problem === null || problem === 'background';
}

/** Whether a system prompt can mend this problem. Once a prompt has been answered, only the system's settings can. */
export const canStillAsk = (status: LocationStatus, problem: LocationProblem) =>
  (problem === 'denied' && status.foreground === 'undetermined') ||
  (problem === 'background' && status.background === 'undetermined');
