/** The request fields that hold text that a member typed. */
const TEXT_FIELD_NAMES = [
  'display_name',
  'name',
  'title',
  'text',
  'subtitle',
  'caption',
  'body',
  'description',
  'ingredients',
  'address',
  'reward',
  'note',
];

/** Returns the typed text in a request `body`, so that it can be copied from a failed write. */
export function getEnteredText(body: object = {}): string {
  return Object.entries(body)
    .filter(
      ([name, value]) =>
        TEXT_FIELD_NAMES.includes(name) && typeof value === 'string' && value,
    )
    .map(([, value]) => value)
    .join('\n');
}
