// Reads packets from the tun device on its standard input, and writes each one
// back after the milliseconds in its argument. `delay.js` starts it.
import { readSync, writeSync } from 'node:fs'

const delay = Number(process.argv[2])
const scratch = Buffer.alloc(65536)
const batches = []

function readPacket() {
  try {
    return Buffer.from(scratch.subarray(0, readSync(0, scratch)))
  } catch (error) {
    if (error.code === 'EAGAIN') return null
    throw error
  }
}

// Node cannot wait on a tun device, so it is emptied every millisecond.
setInterval(() => {
  const now = performance.now()
  const packets = []
  for (let packet; (packet = readPacket());) packets.push(packet)
  batches.push({ packets, due: now + delay - 1 })
  while (batches[0]?.due <= now) {
    for (const packet of batches.shift().packets) writeSync(1, packet)
  }
}, 1)

console.error('up')
