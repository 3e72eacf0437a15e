import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes
} from 'node:crypto'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

export const newSecret = () => randomBytes(32).toString('base64url')

/** Tokens and keys are random and long, so a fast hash protects them. */
export const hashSecret = (secret) =>
  createHash('sha256').update(secret).digest('base64url')

/** Encrypts and decrypts JSON values under a 32-byte key. */
export const createSecrets = (key) => ({
  seal(value) {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv(CIPHER, key, nonce)
    return Buffer.concat([
      nonce,
      cipher.update(JSON.stringify(value), 'utf8'),
      cipher.final(),
      cipher.getAuthTag()
    ]).toString('base64url')
  },

  open(text) {
    const bytes = Buffer.from(text, 'base64url')
    const cipher = createDecipheriv(
      CIPHER,
      key,
      bytes.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES }
    )
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES))
    const plain = cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES))
    cipher.final()
    return JSON.parse(plain.toString('utf8'))
  }
})
