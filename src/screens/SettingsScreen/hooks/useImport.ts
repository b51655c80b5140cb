import { useState } from 'react';
import { useToast } from '@/contexts/ToastContext';
import type { MergeCounts } from '@/services/journal/types';
import type { ImportPlan, Progress } from '@/services/transfer';
import { explain } from '@/utils/errors';
import { countEntries } from '@/utils/time/format';

export type ImportStep =
  | { name: 'checking' | 'importing'; progress: number }
  | { name: 'asking'; counts: MergeCounts; confirm: () => void }
  | { name: 'failed'; message: string };

export interface ImportFlow {
  step: ImportStep | null;
  /** Checks a file, asks, and merges it. A null plan means that the user backed out. */
  begin(makePlan: (onProgress: Progress) => Promise<ImportPlan | null>): void;
  close(): void;
}

export function useImport(): ImportFlow {
  const toast = useToast();
  const [step, setStep] = useState<ImportStep | null>(null);

  const close = (): void => setStep(null);
  const fail = (error: unknown): void =>
    setStep({ name: 'failed', message: explain(error) });

  function apply(plan: ImportPlan): void {
    const show: Progress = progress => setStep({ name: 'importing', progress });
    show(0);
    plan.apply(show).then(({ added, updated }) => {
      close();
      toast({ text: `Imported ${countEntries(added + updated)}` });
    }, fail);
  }

  function ask(plan: ImportPlan | null): void {
    setStep(
      plan && {
        name: 'asking',
        counts: plan.counts,
        confirm: () => apply(plan),
      },
    );
  }

  return {
    step,
    close,
    begin(makePlan) {
      const show: Progress = progress =>
        setStep({ name: 'checking', progress });
      makePlan(show).then(ask, fail);
    },
  };
}
