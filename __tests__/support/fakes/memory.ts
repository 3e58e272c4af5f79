// The real zustand, with a list of its stores, so that a killed app can lose what was in memory.
const zustand = jest.requireActual('zustand/vanilla');
const stores = [];

export function createStore(initialState) {
  if (!initialState) return createStore;
  const store = zustand.createStore(initialState);
  stores.push(store);
  return store;
}

export function loseMemory() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
