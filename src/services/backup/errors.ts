import { withUserMessage } from '@/utils/withUserMessage';

/** Why the cloud is unavailable. */
export type Obstacle =
  | 'icloud-off'
  | 'signed-out'
  | 'no-folder'
  | 'folder-gone'
  | 'no-access'
  | 'unsupported'
  | 'other';

export class CloudError extends Error {
  override name = 'CloudError';
  readonly obstacle: Obstacle;

  constructor(obstacle: Obstacle) {
    super('Cloud unavailable');
    this.obstacle = obstacle;
  }
}

export function obstacleOf(error: unknown): Obstacle {
  return error instanceof CloudError ? error.obstacle : 'other';
}

export const withCloudMessage = withUserMessage(
  'Cloud unavailable. Check your connection and try again.',
);

/** Why this device cannot make a snapshot that could be restored. */
export type JournalFault = 'damaged' | 'too-large' | 'disk-full' | 'unreadable';

export class SnapshotError extends Error {
  override name = 'SnapshotError';
  readonly fault: JournalFault;

  constructor(fault: JournalFault) {
    super('The snapshot could not be restored');
    this.fault = fault;
  }
}
