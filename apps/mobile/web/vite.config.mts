import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

// React Native's libraries ship JSX in plain .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const everyPathButVites = '^/(?!$|[?@]|main.ts|page.css|pay[./]|node_modules)';

/** Reanimated learns what an animation depends on from this Babel plugin. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(apps\/mobile\/src|@gorhom\/bottom-sheet)\/.*\.(js|tsx?)$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), worklets],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [worklets],
    },
  },
  worker: { format: 'es' as const },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'pay.html'].map(page =>
        join(import.meta.dirname, page),
      ),
    },
  },
  server: {
    proxy: {
      [everyPathButVites]: {
        target: process.env.SERVER_URL ?? 'http://127.0.0.1:3000',
        ws: true,
      },
    },
  },
}));
