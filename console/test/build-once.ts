export { buildConsole as setup } from '@rowan/dev/console/build';
