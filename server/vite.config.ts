import { defineConfig } from 'vite';

export default defineConfig({
  // Every chunk sits directly in dist/, which `serverPath` relies on.
  build: { ssr: 'src/main.ts', target: 'node20', sourcemap: true, assetsDir: '' },
});
