import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Between two looks, which leaves room for a tap. */
const PAUSE_MS = 30;

type Task = () => unknown;

/**
 * Runs tasks in turn, each once nothing is being read, loaded or saved, and what
 * was has been drawn. The result cancels those that are left.
 */
export function useWhenIdle(): (...tasks: Task[]) => () => void {
  const client = useQueryClient();
  return useCallback(
    (...tasks) => {
      let frame: number;
      let timer: ReturnType<typeof setTimeout>;

      function look(wasIdle: boolean): void {
        const isIdle = client.isFetching() + client.isMutating() === 0;
        if (isIdle && wasIdle) {
          tasks.shift()?.();
        }
        if (tasks.length > 0) {
          lookAfterFrame(isIdle && !wasIdle);
        }
      }

      function lookAfterFrame(wasIdle: boolean): void {
        frame = requestAnimationFrame(() => {
          timer = setTimeout(() => look(wasIdle), PAUSE_MS);
        });
      }

      lookAfterFrame(false);
      return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
      };
    },
    [client],
  );
}
