import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { SummaryDocument } from '@/utils/summary/types';
import { withUserMessage } from '@/utils/withUserMessage';
import { toPrintJob } from '../print/toPrintJob';

const NOT_MADE =
  "The PDF could not be made. Check this device's free space, or choose a shorter period.";

/** Prints or shares the summary. The job is withdrawn when the summary changes, or the screen closes or locks. */
export function usePrint(
  summary: SummaryDocument | null,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  const lastJob = useRef<AbortController>(null);
  useEffect(() => () => lastJob.current?.abort(), [summary]);

  return useAction(async () => {
    if (!summary) {
      return;
    }
    lastJob.current?.abort();
    const { signal } = (lastJob.current = new AbortController());
    const job = toPrintJob(summary, services.locale.region());
    await services.summary.print(job, signal).catch(error => {
      if (!signal.aborted) {
        withUserMessage(NOT_MADE)(error);
      }
    });
  });
}
