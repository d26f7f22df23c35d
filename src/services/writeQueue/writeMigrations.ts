import type {QueuedWrite} from '../../store/writeQueueSlice';
import {getBaseVersion, setBaseVersion} from './writeVersions';

/** The server gave this version to every story that existed before stories had versions. */
const INITIAL_STORY_VERSION = 1;

/** Earlier releases stored a caption edit without the `base_version` that the server requires. */
function addStoryBaseVersion(write: QueuedWrite): QueuedWrite {
  const isUnversionedEdit =
    write.type === 'stories.save' &&
    write.request.method === 'put' &&
    write.status !== 'sent' &&
    getBaseVersion(write) === undefined;
  if (!isUnversionedEdit) {
    return write;
  }
  const versionedWrite = setBaseVersion(write, INITIAL_STORY_VERSION);
  return write.error?.fields.some(({field}) => field === 'base_version')
    ? {...versionedWrite, status: 'pending', error: undefined}
    : versionedWrite;
}

/** Updates the requests that earlier releases stored to what the server accepts. */
export function migrateWrites(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.map(addStoryBaseVersion);
}
