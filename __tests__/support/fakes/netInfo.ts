const listeners = new Set<(state: object) => void>();
let state = { isConnected: true, isInternetReachable: true };

export const isConnected = () => state.isConnected;

export function setConnected(connected) {
  state = { isConnected: connected, isInternetReachable: connected };
  listeners.forEach((listener) => listener(state));
}

export default {
  configure() {},
  refresh: async () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
