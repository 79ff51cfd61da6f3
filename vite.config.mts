import { transformAsync } from '@babel/core';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** Reanimated finds a worklet's shared values only in what its Babel plugin has marked. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('x')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});

/** `rnw()` points `global` at `window`, which workers lack. */
const workerSafeGlobal = (): Plugin => ({
  name: 'worker-safe-global',
  config: () => ({ define: { global: 'globalThis' } }),
});

export default defineConfig({
  plugins: [
    worklets(),
    rnw({ jsxImportSource: 'nativewind' }),
    workerSafeGlobal(),
  ],
  css: { postcss: { plugins: [tailwind()] } },
  // Relative addresses let dist/ be served from any folder.
  base: './',
  publicDir: 'desktop/public',
  worker: { format: 'es' },
  // The browser keeps data by address, so on another port every project would seem to be gone.
  server: { port: 5173, strictPort: true },
  preview: { port: 4173, strictPort: true },
});
