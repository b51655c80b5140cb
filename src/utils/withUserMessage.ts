import { RuleError, StorageError } from '@/utils/errors';

/** A `catch` handler that gives these words to a failure with none for the user. */
export function withUserMessage(message: string): (error: unknown) => never {
  return error => {
    throw error instanceof RuleError || error instanceof StorageError
      ? error
      : new RuleError(message, { cause: error });
  };
}
