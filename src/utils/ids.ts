const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 16;

/**
 * Creates a record ID or an idempotency key in the server's ID format.
 * The result is unique, not secret: Hermes has no cryptographic generator.
 */
export function createId(): string {
  return Array.from({length: ID_LENGTH}, () =>
    ID_ALPHABET.charAt(Math.floor(Math.random() * ID_ALPHABET.length)),
  ).join('');
}
