import {useState} from 'react';

/**
 * Returns the version that a form's edit is based on.
 *
 * A refetch can advance `version` while the form is open. If `content` is what
 * the form opened with, the cause was this phone's own queued edit, and the new
 * version applies. Otherwise the opening version is kept, so that saving conflicts.
 */
export function useBaseVersion(
  version: number | undefined,
  content: unknown,
): number {
  const current = {version: version ?? 1, json: JSON.stringify(content)};
  const [opening] = useState(current);
  return current.json === opening.json ? current.version : opening.version;
}
