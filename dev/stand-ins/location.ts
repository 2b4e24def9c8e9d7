import type { LocationProblem } from '@/engine/drive/access';
import type { LocationAccess } from '@/services/location/types';
import { createChannel } from '@/utils/channel';

export type LocationAnswers = {
  foreground: 'granted' | 'approximate' | 'denied';
  background: 'granted' | 'denied';
  enabled: boolean;
};

/** A system whose two prompts get the answers set here. It starts out as if both had been shown. */
export function createAnsweredLocation() {
  const answers: LocationAnswers = { foreground: 'granted', background: 'granted', enabled: true };
  const asked = { foreground: true, background: true };
  const settingsOpened = createChannel<LocationProblem>();

  function permission(prompt: keyof typeof asked) {
    if (!asked[prompt]) return 'undetermined';
    return answers[prompt] === 'denied' ? 'denied' : 'granted';
  }

  const service: LocationAccess = {
    status: async () => ({
      foreground: permission('foreground'),
      background: permission('background'),
      precise: answers.foreground === 'granted',
      enabled: answers.enabled,
    }),
    requestForeground: async () => void (asked.foreground = true),
    requestBackground: async () => void (asked.background = true),
    openSettings: settingsOpened.emit,
  };
  return {
    ...service,
    answers,
    asked,
    forgetPrompts: () => void Object.assign(asked, { foreground: false, background: false }),
    onSettingsOpened: settingsOpened.subscribe,
  };
}
