// A small Debian 12 for QEMU: its own kernel, systemd and Node, and what the
// agent's package depends on. It is built once, into .cache/.
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { download, slowly, unpack } from './debian.js'

const inProject = (path) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url))

const BASE = [
  ...['base-files', 'base-passwd', 'bash', 'coreutils', 'dash', 'diffutils'],
  ...['dpkg', 'findutils', 'grep', 'init-system-helpers', 'libc-bin', 'sed'],
  ...['linux-image-amd64', 'systemd-sysv', 'wide-dhcpv6-server']
]
const MODULES = [
  ...['arch', 'crypto', 'fs/ext4', 'fs/jbd2', 'fs/mbcache.ko', 'lib', 'net'],
  ...['drivers/block/virtio_blk.ko', 'drivers/char/virtio_console.ko'],
  ...['drivers/net/*failover.ko', 'drivers/net/ifb.ko', 'drivers/net/veth.ko'],
  ...['drivers/net/virtio_net.ko', 'drivers/net/vxlan', 'drivers/virtio'],
  'drivers/net/wireless/mac80211_hwsim.ko'
]
const BOOT_MODULES = [
  ...['virtio_pci', 'virtio_blk', 'virtio_console', 'virtio_net'],
  ...['crc32c_generic', 'ext4']
]
// What the packages' own install scripts would have made.
const LINKS = {
  'usr/lib/firmware/regulatory.db': 'regulatory.db-debian',
  'usr/lib/firmware/regulatory.db.p7s': 'regulatory.db.p7s-debian'
}
const ACCOUNTS = ['dhcpcd', 'dnsmasq', 'systemd-network']

async function agentDependencies() {
  const control = await fs.readFile(
    inProject('packaging/agent/control'),
    'utf8'
  )
  return /^Depends: (.*)/m
    .exec(control)[1]
    .split(', ')
    .map((entry) => entry.split(' ')[0])
}

async function buildRoot(root, debs) {
  for (const folder of ['bin', 'sbin', 'lib', 'lib64']) {
    await fs.mkdir(join(root, 'usr', folder), { recursive: true })
    await fs.symlink(`usr/${folder}`, join(root, folder))
  }
  const dpkg = join(root, 'var/lib/dpkg')
  for (const folder of ['info', 'updates'])
    await fs.mkdir(join(dpkg, folder), { recursive: true })

  const kernelPaths = [
    './boot',
    './lib/modules/*/modules.*',
    ...MODULES.map((path) => `./lib/modules/*/kernel/${path}`)
  ]
  for (const deb of debs) {
    const isKernel = /^linux-image-\d/.test(basename(deb))
    const entry = await unpack(deb, root, isKernel ? kernelPaths : [])
    await fs.appendFile(join(dpkg, 'status'), `${entry}\n`)
    await fs.writeFile(
      join(dpkg, `info/${basename(deb).split('_')[0]}.list`),
      ''
    )
  }

  for (const [path, target] of Object.entries(LINKS))
    await fs.symlink(target, join(root, path))
  const added = {
    passwd: (name, id) => `${name}:*:${id}:${id}::/usr/lib/dhcpcd:/bin/false\n`,
    group: (name, id) => `${name}:*:${id}:\n`
  }
  for (const [file, line] of Object.entries(added))
    await fs.writeFile(join(root, 'etc', file), [
      await fs.readFile(join(root, `usr/share/base-passwd/${file}.master`)),
      ...ACCOUNTS.map((name, index) => line(name, 200 + index))
    ])
}

/** Debian's kernel needs modules to find its disk, so it boots through this. */
async function buildInitrd(root, version, folder) {
  const tree = join(folder, 'initrd-tree')
  const needed = await slowly('modprobe', [
    ...['-d', root, '-S', version, '-C', '/dev/null', '--show-depends'],
    ...['-a', ...BOOT_MODULES]
  ])
  const modules = [...new Set(needed.match(/\S+\.ko/g))]
  const programs = [
    'bin/busybox',
    'lib64/ld-linux-x86-64.so.2',
    ...['ld-linux-x86-64.so.2', 'libc.so.6', 'libresolv.so.2'].map(
      (name) => `lib/x86_64-linux-gnu/${name}`
    )
  ]
  for (const path of programs)
    await fs.cp(join(root, path), join(tree, path), { verbatimSymlinks: true })
  for (const path of modules) await fs.cp(path, join(tree, basename(path)))
  const script = [
    '#!/bin/busybox sh',
    ...modules.map((path) => `busybox insmod /${basename(path)}`),
    'busybox mkdir -p /dev /root',
    'busybox mount -t devtmpfs dev /dev',
    'busybox mount -t ext4 /dev/vda /root',
    'exec busybox switch_root /root /sbin/init\n'
  ]
  await fs.writeFile(join(tree, 'init'), script.join('\n'), { mode: 0o755 })
  await slowly('sh', [
    '-c',
    'cd "$0" && find . | busybox cpio -o -H newc > ../initrd',
    tree
  ])
}

async function build(packages, folder) {
  const root = join(folder, 'root')
  await buildRoot(root, await download(packages, join(folder, 'apt')))
  const [version] = await fs.readdir(join(root, 'lib/modules'))
  await slowly('depmod', ['-b', root, version])
  await buildInitrd(root, version, folder)
  await fs.rename(join(root, `boot/vmlinuz-${version}`), join(folder, 'kernel'))
  for (const scrap of ['apt', 'initrd-tree'])
    await fs.rm(join(folder, scrap), { recursive: true })
}

/** Resolves to the folder that holds `kernel`, `initrd` and `root/`. */
export async function ensureImage() {
  const packages = [...BASE, ...(await agentDependencies())]
  const recipe = createHash('sha256')
    .update(packages.join())
    .update(await fs.readFile(fileURLToPath(import.meta.url)))
    .digest('hex')
  const folder = inProject(`.cache/debian-${recipe.slice(0, 12)}`)
  if (existsSync(folder)) return folder

  await fs.mkdir(inProject('.cache'), { recursive: true })
  const draft = await fs.mkdtemp(`${folder}-draft-`)
  try {
    await build(packages, draft)
    await fs.rename(draft, folder)
  } finally {
    await fs.rm(draft, { recursive: true, force: true })
  }
  return folder
}

/** Writes a fresh disk: the image, with tests/radio/guest/ and `files` on top. */
export async function makeDisk(image, folder, files) {
  const tree = join(folder, 'tree')
  const disk = join(folder, 'disk')
  await slowly('cp', ['-a', join(image, 'root'), tree])
  await fs.cp(inProject('tests/radio/guest'), tree, { recursive: true })
  for (const [path, source] of Object.entries(files))
    await fs.cp(source, join(tree, path))
  // In a user namespace the files are root's, whoever runs the test.
  await slowly('unshare', ['-r', 'mkfs.ext4', '-q', '-d', tree, disk, '1G'])
  await fs.rm(tree, { recursive: true })
  return disk
}
