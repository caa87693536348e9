import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PREVIEW_DIRECTORY = import.meta.dirname;
const portOffset = Number(process.env.LAMPLIGHT_PORT_OFFSET ?? 0);

// Libraries ship their own `.web` files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated's Babel plugin, which Metro applies through babel.config.js. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|keyboard-controller)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(PREVIEW_DIRECTORY, `../../.cache/vite/${portOffset}`),
    plugins: [workletsPlugin, react()],
    define: { ...globals, __PORT_OFFSET__: portOffset },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define: globals } } },
    build: {
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(name => path.join(PREVIEW_DIRECTORY, name)),
      },
    },
  };
});
