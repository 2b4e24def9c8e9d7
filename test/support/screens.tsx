import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Toast } from 'toastify-react-native';

import AppLayout from '@/app/layout';

import { launch, settle } from './launch';
import { createMemoryStorage } from './memory-storage';

const HIDDEN_TOO = { includeHiddenElements: true };

const nextTask = () => new Promise((resolve) => setTimeout(resolve));

// A toast's timer would outlive its test.
afterEach(() => act(() => Toast.hide()));

/** Does something outside React, and lets the screens catch up. */
export const happen = (work) => act(async () => void (await work(), await nextTask(), await settle()));

export const press = (name, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

export async function visit(title) {
  await press('Open menu');
  // The drawer shows itself to a screen reader by an animation, which Jest does not run.
  const menu = within(screen.getByTestId('drawer-menu', HIDDEN_TOO));
  await happen(() => fireEvent.press(menu.getByText(title, HIDDEN_TOO)));
}

export const gauge = (name) => screen.getByRole('progressbar', { name }).props['aria-valuenow'];

/** The whole app on screen, with stand-ins handed in. */
export async function openApp(stored = {}) {
  const app = await launch({ storage: createMemoryStorage(stored) });
  render(<AppLayout core={app.core} />);
  await screen.findByText('Start drive');
  return { ...app, drive: (...speeds) => happen(() => app.drive(...speeds)) };
}
