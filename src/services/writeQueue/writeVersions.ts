import type {QueuedWrite} from '../../store/writeQueueSlice';

export function getBaseVersion(write: QueuedWrite): number | undefined {
  const body: {base_version?: number} | undefined = write.request.body;
  return body?.base_version;
}

export function setBaseVersion(
  write: QueuedWrite,
  version: number,
): QueuedWrite {
  const body = {...write.request.body, base_version: version};
  return {...write, request: {...write.request, body}};
}

/** Bases `write` on the same version as `sourceWrite`, if that has one. */
export function copyBaseVersion(
  write: QueuedWrite,
  sourceWrite: QueuedWrite,
): QueuedWrite {
  const version = getBaseVersion(sourceWrite);
  return version === undefined ? write : setBaseVersion(write, version);
}

/** Sets `base_version` to `newVersion` in the unsent writes of `resourceKey` that have `oldVersion`. */
export function rebaseWrites(
  writes: QueuedWrite[],
  resourceKey: string,
  oldVersion: number | undefined,
  newVersion: number,
): QueuedWrite[] {
  return writes.map(write =>
    write.status !== 'sent' &&
    write.resourceKey === resourceKey &&
    getBaseVersion(write) === oldVersion
      ? setBaseVersion(write, newVersion)
      : write,
  );
}

/** Returns the versions that `write` advances, by resource key. */
function getBaseVersions(write: QueuedWrite): Record<string, number> {
  const version = getBaseVersion(write);
  return version === undefined
    ? (write.baseVersions ?? {})
    : {[write.resourceKey]: version};
}

/**
 * An accepted edit adds 1 to the version of each record that it changes. Later
 * edits from this phone are moved on top of it, so that they do not conflict with it.
 */
export function rebaseOnSentWrite(
  writes: QueuedWrite[],
  sentWrite: QueuedWrite,
): QueuedWrite[] {
  return Object.entries(getBaseVersions(sentWrite)).reduce(
    (rebasedWrites, [resourceKey, version]) =>
      rebaseWrites(rebasedWrites, resourceKey, version, version + 1),
    writes,
  );
}

/** Returns the server's version if `write` failed with a version conflict. */
export function getConflictingVersion(write: QueuedWrite): number | undefined {
  return write.error?.code === 'version_conflict'
    ? Number(write.error.params.current_version)
    : undefined;
}
