import { EventEmitter } from 'node:events';

import { readBinding } from './binding';

/** Has the functions and events that the binding declares, and refuses any other event. */
function standIn({ functions, events }) {
  const emitter = new EventEmitter();
  return {
    ...Object.fromEntries(functions.map(({ name }) => [name, jest.fn()])),
    addListener(event, listener) {
      if (!events.includes(event)) throw new Error(`There is no event ${event}`);
      emitter.on(event, listener);
      return { remove: () => emitter.off(event, listener) };
    },
    emit: (event, body = {}) => emitter.emit(event, body),
    observed: () => emitter.eventNames(),
  };
}

const bindings = ['car-media', 'drive-sensors'].map((folder) => readBinding(folder, 'android'));

export const requireNativeModule = (name) => standIn(bindings.find((binding) => binding.name === name));
