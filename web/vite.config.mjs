import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));

const extensions = [
  '.web.jsx',
  '.web.js',
  '.web.mjs',
  '.jsx',
  '.js',
  '.mjs',
  '.json',
];
// React Native packages ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

// NativeWind's JSX runtime is what turns className into styles.
const nativeWindJsx = {
  name: 'nativewind-jsx',
  enforce: 'pre',
  transform: (code, filename) =>
    filename.endsWith('.jsx') && !filename.includes('/node_modules/')
      ? babel.transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            [
              '@babel/plugin-transform-react-jsx',
              { runtime: 'automatic', importSource: 'nativewind' },
            ],
          ],
        })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: fromHere('.'),
  base: './',
  plugins: [nativeWindJsx],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  css: { postcss: { plugins: [tailwind(fromHere('tailwind.config.js'))] } },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: fromHere('../dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
}));
