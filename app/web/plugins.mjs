// The browser build's own Vite plugins.
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'
import { transformWithOxc } from 'vite'

/** React Native code keeps JSX in .js files. */
export const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } })
  }
}

const scripts = (bundle) =>
  Object.values(bundle).filter(({ type }) => type === 'chunk')

/** Emits worker.js, headed by the list of this build's files. */
export const offlineWorker = {
  name: 'offline-worker',
  generateBundle(options, bundle) {
    const files = scripts(bundle).map(({ fileName }) => fileName)
    const version = createHash('sha256').update(files.join()).digest('hex')
    const worker = readFileSync(path.join(import.meta.dirname, 'worker.js'))
    this.emitFile({
      type: 'asset',
      fileName: 'worker.js',
      source: `const BUILD = ${JSON.stringify({ version, files })}\n${worker}`
    })
  }
}

const brotliOptions = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } }
const PACKERS = {
  gz: (code) => promisify(zlib.gzip)(code, { level: 9 }),
  br: (code) => promisify(zlib.brotliCompress)(code, brotliOptions)
}

/** Writes the compressed copies that the server sends as they are. */
export const precompress = {
  name: 'precompress',
  writeBundle: ({ dir }, bundle) =>
    Promise.all(
      scripts(bundle).flatMap(({ fileName, code }) =>
        Object.entries(PACKERS).map(async ([ending, pack]) =>
          writeFile(path.join(dir, `${fileName}.${ending}`), await pack(code))
        )
      )
    )
}
