/** Letters and digits that cannot be mistaken for one another on a label. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY'
export const SETUP_CODE_LENGTH = 12
export const ACCOUNT_KEY_LENGTH = 28

/** Undoes what typing and pasting do to a code: case, spaces and dashes. */
export const cleanCode = (text) =>
  text.replace(/[\s\u200b-\u2015\u2212\ufeff-]/g, '').toUpperCase()

/** Writes a code in groups of four, for reading. */
export const groupCode = (code) => code.match(/.{1,4}/g).join('-')

/** `randomInt(n)` must return a secure random integer below n. */
export const makeCode = (length, randomInt) =>
  Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
  ).join('')

/** A guest password that is easy to read out: `kato-mibe-rusa-47`, 44 bits. */
export function makeGuestPassword(randomInt) {
  const pick = (letters) => letters[randomInt(letters.length)]
  const syllable = () => pick('bdfghjkmnprstvwz') + pick('aeiou')
  const word = () => syllable() + syllable()
  const digit = () => pick('23456789')
  return [word(), word(), word(), digit() + digit()].join('-')
}
