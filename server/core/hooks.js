/** How features hear and ask one another without importing each other. */
export function createHooks() {
  const listeners = new Map()
  const answers = new Map()
  return {
    /** Listens inside the write that tells: a throw undoes that write. */
    on(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener])
    },

    async tell(name, tx, detail = {}) {
      for (const listener of listeners.get(name) ?? [])
        await listener(tx, detail)
    },

    answer(name, give) {
      answers.set(name, give)
    },

    /** Undefined where no feature answers. */
    ask: async (name, ...question) => answers.get(name)?.(...question)
  }
}
