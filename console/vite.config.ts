import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // One bundle, so that a tab left open across a deploy never asks for a file that has gone.
  build: { chunkSizeWarningLimit: 1500, sourcemap: 'hidden' },
});
