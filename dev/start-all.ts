import { networkInterfaces } from 'node:os';
import { execa } from 'execa';
import { buildConsole } from './console/build';
import { addSamples, SAMPLE_CUSTOMER_EMAIL } from './samples';
import { requireFreePort } from './server/preflight';
import { PORT, startDevServer } from './server/start-dev-server';

const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
const WARNING_LEVEL = 40;

/** Where a phone on the same network finds this machine when it opens an emailed link. */
function networkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? external?.address ?? 'localhost';
}

/** A line for each request would bury Expo's QR code. */
function showProblems(line: string): void {
  if (JSON.parse(line).level >= WARNING_LEVEL) process.stderr.write(line);
}

await requireFreePort(EXPO_PORT, 'EXPO_PORT');
const expoUrl = `exp://${networkHost()}:${EXPO_PORT}`;
const server = await startDevServer(
  { publicUrl: `http://${networkHost()}:${PORT}`, appLink: `${expoUrl}/--/` },
  { write: showProblems },
);
await Promise.all([buildConsole(), addSamples(server.world)]);

console.log(`
Rowan is running. Ctrl-C stops it all.

  Phone app       ${expoUrl} in Expo Go, or a preview at http://localhost:${EXPO_PORT}
  Staff console   http://localhost:${PORT}/console/
  Outside world   http://localhost:${PORT}/dev (the mail inbox, shipper, lab, payments and clock)
  API             http://localhost:${PORT}

  Sign in to the app with any address, or as ${SAMPLE_CUSTOMER_EMAIL} for two years of results.
  Sign in to the console as gp@, operations@, editor@ or admin@example.com.
  The outside world shows each emailed code and authenticator code.
`);

const expo = execa({
  cwd: new URL('phone', import.meta.url),
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_API_PORT: String(PORT),
  },
  stdio: 'inherit',
  reject: false,
})`expo start --go --port ${EXPO_PORT}`;

// Expo has the keyboard, so Ctrl-C may reach it alone. Its end is therefore the end of everything.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
const { exitCode } = await expo;
await server.stop();
process.exit(exitCode);
