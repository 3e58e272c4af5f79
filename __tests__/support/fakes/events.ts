import { EventEmitter } from 'node:events';

/** An emitter that is subscribed to in React Native's way. */
export class NativeEvents extends EventEmitter {
  addEventListener = (event, listener) => {
    this.setMaxListeners(0).on(event, listener);
    return { remove: () => void this.off(event, listener) };
  };
}
