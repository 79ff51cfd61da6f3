import { transformAsync } from '@babel/core';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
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

const icon = (name: string, side: number, purpose = 'any') => ({
  src: `${name}-${side}.png`,
  sizes: `${side}x${side}`,
  type: 'image/png',
  purpose,
});

/** Gives the app its own icon and window, and stores all of it on the first visit. */
const installable = () =>
  VitePWA({
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Tallyrod',
      short_name: 'Tallyrod',
      theme_color: '#FAFBFC',
      background_color: '#FAFBFC',
      launch_handler: { client_mode: 'focus-existing' },
      icons: [
        icon('icon', 192),
        icon('icon', 512),
        icon('icon-maskable', 512, 'maskable'),
      ],
    },
    workbox: {
      globPatterns: ['**/*'],
      // Every browser that runs the app takes the .woff2 beside each .woff.
      globIgnores: ['**/*.woff', '*.webmanifest'],
      maximumFileSizeToCacheInBytes: 20_000_000,
      // The query names the screen, so every address is index.html.
      ignoreURLParametersMatching: [/.*/],
      navigateFallback: null,
      clientsClaim: true,
    },
  });

export default defineConfig({
  plugins: [
    worklets(),
    rnw({ jsxImportSource: 'nativewind' }),
    workerSafeGlobal(),
    installable(),
  ],
  css: { postcss: { plugins: [tailwind()] } },
  // Relative addresses let dist/ be served from any folder.
  base: './',
  publicDir: 'desktop/public',
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
  optimizeDeps: {
    // The scan does not follow workers, and a package that it finds late reloads the page in mid-use.
    entries: ['index.html', 'dev/index.html', 'src/**/*.worker.ts'],
    exclude: ['@sqlite.org/sqlite-wasm'],
  },
  worker: { format: 'es' },
  // The browser keeps data by address, so on another port every project would seem to be gone.
  server: { port: 5173, strictPort: true },
  preview: { port: 4173, strictPort: true },
});
