import { readdirSync } from 'node:fs'
import path from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig, transformWithOxc } from 'vite'

const here = (name) => path.join(import.meta.dirname, name)
const roots = readdirSync(here('src')).map((name) => path.parse(name).name)

const kinds = ['.mjs', '.js', '.jsx', '.ts', '.tsx']
const extensions = [...kinds.map((kind) => `.web${kind}`), ...kinds, '.json']
const moduleTypes = { '.js': 'jsx' }

// React Native code keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } })
  }
}

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [jsxInJs, react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production')
  },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '#protocol', replacement: here('../protocol') },
      ...roots.map((root) => ({ find: root, replacement: here(`src/${root}`) }))
    ]
  },
  optimizeDeps: {
    extensions: ['.jsx'],
    rolldownOptions: { resolve: { extensions }, moduleTypes }
  },
  server: {
    proxy: {
      '^/(?!app/)': { target: process.env.HOMEWIFI_SERVER, ws: true }
    }
  },
  build: {
    outDir: process.env.HOMEWIFI_APP_DIR ?? 'dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { moduleTypes }
  }
}))
