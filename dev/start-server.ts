import { PORT, startDevServer } from './server/start-dev-server';

const publicUrl = `http://localhost:${PORT}`;

await startDevServer({ publicUrl }, process.stdout);
console.log(`Rowan's dev server is at ${publicUrl}, and its outside world at ${publicUrl}/dev`);
