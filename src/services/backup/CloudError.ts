export const OBSTACLES = [
  'icloud-off',
  'signed-out',
  'no-folder',
  'no-access',
  'unsupported',
  'other',
] as const;

/** Why the cloud is unavailable. */
export type Obstacle = (typeof OBSTACLES)[number];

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
