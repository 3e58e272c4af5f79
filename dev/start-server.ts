import { Database } from '@rowan/server/database/database';
import { Jobs } from '@rowan/server/jobs/jobs';
import { startFakes } from './fakes/fakes';
import { createDevServer } from './server/create-dev-server';
import { createDatabaseIfMissing, DATABASE_URL } from './server/databases';
import { addSampleStaff } from './server/sample-tokens';

const port = Number(process.env.PORT ?? 3000);
const publicUrl = `http://localhost:${port}`;

await createDatabaseIfMissing(DATABASE_URL);
const app = await createDevServer(
  { databaseUrl: DATABASE_URL, publicUrl },
  await startFakes(),
  process.stdout,
);
await addSampleStaff(app.get(Database));
await app.get(Jobs).start();
await app.listen(port, '0.0.0.0');
console.log(`Rowan's dev server is at ${publicUrl}`);
