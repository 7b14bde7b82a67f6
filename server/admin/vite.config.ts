import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // Every page needs react-admin and MUI, so splitting the bundle would defer almost nothing.
  build: { chunkSizeWarningLimit: 1200 },
});
