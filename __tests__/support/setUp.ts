import { configure } from '@testing-library/react-native';

// The preset's own `fetch` is a stub.
globalThis.fetch = globalThis.nodeFetch;

// With a cold cache, a screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 45_000 });

// Real replies arrive when they will, as on a phone, so React is told not to expect `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
