import { useState } from 'react'
import * as api from 'api'
import lazyView from 'components/ui/lazyView'

const NameDialog = lazyView(() => import('./NameDialog'))

/**
 * People who share a network need names. `hasName()` asks for one if the account
 * has none, and resolves false if the user declines. Render `dialog`.
 */
export default function useNameFirst() {
  const [question, setQuestion] = useState(null)

  async function hasName() {
    if ((await api.account.get()).displayName) return true
    const named = await new Promise((answer) => setQuestion({ answer }))
    setQuestion(null)
    return named
  }

  return {
    hasName,
    dialog: question && <NameDialog onClose={question.answer} />
  }
}
