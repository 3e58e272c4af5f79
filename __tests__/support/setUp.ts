import { configure } from '@testing-library/react-native';

// The preset's own `fetch` is a stub.
globalThis.fetch = globalThis.nodeFetch;

configure({ asyncUtilTimeout: 20_000 });

// Real replies arrive when they will, as on a phone, so React is told not to expect `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
