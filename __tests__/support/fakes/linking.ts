import { NativeEvents } from './events';

export const links = Object.assign(new NativeEvents(), { launchedWith: 'rowan://' });

export const linking = {
  addEventListener: links.addEventListener,
  createURL: (path) => `rowan://${path.replace(/^\//, '')}`,
  getLinkingURL: () => links.launchedWith,
  getInitialURL: async () => links.launchedWith,
};
