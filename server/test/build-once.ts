export { buildServer as setup } from '@rowan/dev/server/production-build';
