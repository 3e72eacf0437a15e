// Builds the agent's Debian package: node scripts/package.js [FOLDER]
import * as fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'
import { build } from 'esbuild'
import { NODE_FLAGS } from '../agent/cli/node-flags.js'
import { run } from '../agent/system/run.js'
import { ROOT } from './setup.js'

const read = (...path) => fs.readFile(join(ROOT, ...path), 'utf8')

async function bundle() {
  const { outputFiles, metafile, warnings } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['agent/cli/main.js'],
    banner: { js: `#!/usr/bin/env -S /usr/bin/node ${NODE_FLAGS.join(' ')}` },
    bundle: true,
    platform: 'node',
    target: 'node18',
    // Names are kept, so that a stack trace can be read.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'none',
    metafile: true,
    write: false
  })
  if (warnings.length > 0) throw new Error('The bundle would not be sound.')
  return { program: outputFiles[0].text, inputs: Object.keys(metafile.inputs) }
}

/** Our licence, and that of each package in the bundle. */
async function licences(inputs) {
  const packages = inputs.flatMap(
    (path) => /.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path) ?? []
  )
  const texts = []
  for (const folder of ['.', ...new Set(packages)]) {
    const { name, license } = JSON.parse(await read(folder, 'package.json'))
    const files = await fs.readdir(join(ROOT, folder))
    const file = files.find((name) => /^licen[cs]e/i.test(name))
    texts.push(
      `${name} (${license})\n\n${file ? await read(folder, file) : ''}`
    )
  }
  return texts.join(`\n${'-'.repeat(72)}\n\n`)
}

const { version } = JSON.parse(await read('package.json'))
const { program, inputs } = await bundle()
const part = (name) => read('packaging/agent', name)
const files = {
  'DEBIAN/control': (await part('control'))
    .replace('@VERSION@', version)
    .replace('@SIZE@', Math.ceil(program.length / 1024)),
  'DEBIAN/postinst': await part('postinst'),
  'DEBIAN/postrm': await part('postrm'),
  'DEBIAN/prerm': await part('prerm'),
  'usr/bin/homewifi-agent': program,
  'usr/lib/systemd/system/homewifi-agent.service': await part(
    'homewifi-agent.service'
  ),
  'usr/share/doc/homewifi-agent/copyright': await licences(inputs)
}

const folder = resolve(process.argv[2] ?? join(ROOT, 'dist'))
const deb = join(folder, `homewifi-agent_${version}_all.deb`)
const tree = await fs.mkdtemp(join(tmpdir(), 'homewifi-package-'))
try {
  process.umask(0o022)
  await fs.chmod(tree, 0o755)
  for (const [path, text] of Object.entries(files)) {
    const mode = text.startsWith('#!') ? 0o755 : 0o644
    await fs.mkdir(dirname(join(tree, path)), { recursive: true })
    await fs.writeFile(join(tree, path), text, { mode })
  }
  await fs.mkdir(folder, { recursive: true })
  await run('dpkg-deb', ['--root-owner-group', '-Zxz', '--build', tree, deb])
  console.log(deb)
} finally {
  await fs.rm(tree, { recursive: true })
}
