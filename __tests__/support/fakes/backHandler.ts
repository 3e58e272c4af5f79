import { NativeEvents } from './events';

export default new NativeEvents();
