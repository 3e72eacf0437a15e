import {
  CHOSEN_CLASS as CHOSEN,
  OTHERS_CLASS as OTHERS
} from '../../../agent/system/names.js'

export { CHOSEN, OTHERS }

/** The bytes that each class has sent: `{down, up}` by class. */
async function sent(lab) {
  const totals = { [CHOSEN]: {}, [OTHERS]: {} }
  for (const [way, device] of [
    ['down', 'ifb-home'],
    ['up', 'wan0']
  ]) {
    const queues = JSON.parse(
      await lab.run('point1', `tc -s -j qdisc show dev ${device}`)
    )
    for (const { parent, bytes } of queues)
      if (totals[parent]) totals[parent][way] = bytes
  }
  return totals
}

/** The classes that carry a host's transfer of 100 kB each way. */
export async function carryingClasses(lab, host, family = 4) {
  const curl = `curl -${family} -sS --noproxy '*' -o /dev/null`
  const before = await sent(lab)
  await lab.run(
    host,
    `${curl} http://internet.example/bytes/100000
     head -c 100000 /dev/zero | ${curl} --data-binary @- http://internet.example/sink`
  )
  const after = await sent(lab)
  return ['down', 'up'].map((way) =>
    [CHOSEN, OTHERS]
      .filter((id) => after[id][way] - before[id][way] >= 1e5)
      .join()
  )
}
