import { NativeEvents } from './events';

export default Object.assign(new NativeEvents(), { currentState: 'active' });
