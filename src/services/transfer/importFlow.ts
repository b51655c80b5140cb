import { createStore } from 'zustand/vanilla';
import type { Diagnostics } from '@/services/diagnostics/types';
import type { MergeChoices, MergeSummary, Progress } from '@/types/import';
import { explain, RuleError } from '@/utils/errors';
import type { ImportFlow, ImportState } from './importState';
import type { ExportPlan, ImportPlan, ImportPlanner } from './types';

type Outcome = 'done' | 'cancelled' | 'refused' | 'failed';
type Job = (
  onProgress: Progress,
  signal: AbortSignal,
) => Promise<Partial<ImportState>>;

const IDLE: ImportState = {
  origin: 'file',
  step: null,
  table: null,
  tableChoices: {},
  matching: null,
  chosen: {},
};

export function createImportFlow(
  planner: ImportPlanner,
  diagnostics: Diagnostics,
): ImportFlow {
  const state = createStore<ImportState>(() => IDLE);
  let running = new AbortController();
  let awaitsOutcome = false;

  function record(outcome: Outcome): void {
    if (awaitsOutcome || outcome !== 'cancelled') {
      const source = state.getState().origin;
      diagnostics.record({ name: 'import_run', source, outcome });
    }
    awaitsOutcome = false;
  }

  function close(): void {
    running.abort();
    record('cancelled');
    state.setState(IDLE);
  }

  /** Shows a job's progress and then its result. Once cancelled, its next report of progress throws. */
  async function run(name: 'checking' | 'importing', job: Job): Promise<void> {
    running = new AbortController();
    const { signal } = running;
    const onProgress: Progress = progress => {
      if (signal.aborted) {
        throw new Error('The import was cancelled');
      }
      awaitsOutcome = true;
      state.setState({ step: { name, progress } });
    };
    try {
      const next = await job(onProgress, signal);
      // A merge that was committed is reported, however late Cancel came.
      if (!signal.aborted || name === 'importing') {
        state.setState(next);
      }
    } catch (error) {
      if (!signal.aborted) {
        record(error instanceof RuleError ? 'refused' : 'failed');
        state.setState({ step: { name: 'failed', message: explain(error) } });
      }
    }
  }

  async function merge(
    apply: (onProgress: Progress) => Promise<MergeSummary>,
  ): Promise<void> {
    if (state.getState().step?.name === 'importing') {
      return;
    }
    await run('importing', async onProgress => {
      onProgress(0);
      const summary = await apply(onProgress);
      record('done');
      return { step: { name: 'done', summary } };
    });
  }

  function ask(
    { summary }: ExportPlan,
    apply: ExportPlan['apply'],
  ): Partial<ImportState> {
    const confirm = (choices?: MergeChoices): Promise<void> =>
      merge(onProgress => apply(onProgress, choices));
    return { step: { name: 'asking', summary, confirm } };
  }

  function present(plan: ImportPlan): Partial<ImportState> {
    switch (plan.kind) {
      case 'export':
        return ask(plan, (onProgress, choices) =>
          plan.apply(onProgress, { ...choices, isUndoable: true }),
        );
      case 'table':
        return { step: null, table: plan, tableChoices: plan.guess };
      case 'matching':
        return { step: null, matching: plan };
    }
  }

  return {
    state,
    close,

    cancel() {
      const { table, matching } = state.getState();
      running.abort();
      return table || matching ? state.setState({ step: null }) : close();
    },

    chooseFile() {
      close();
      return run('checking', async onProgress => {
        const plan = await planner.planImport(onProgress);
        return plan ? present(plan) : IDLE;
      });
    },

    chooseColumns: tableChoices => state.setState({ tableChoices }),

    readTable: () =>
      run('checking', async onProgress => {
        const { table, tableChoices } = state.getState();
        onProgress(0);
        return table
          ? present(await table.read(tableChoices, onProgress))
          : IDLE;
      }),

    backToTable: () => state.setState({ matching: null }),

    match: leaves =>
      state.setState(({ chosen }) => ({ chosen: { ...chosen, ...leaves } })),

    async importMatched() {
      const { matching, chosen } = state.getState();
      if (matching) {
        await merge(onProgress => matching.apply(onProgress, chosen));
      }
    },

    restore({ fetch, onMerged }) {
      close();
      awaitsOutcome = true;
      state.setState({
        origin: 'backup',
        step: { name: 'fetching', progress: 0 },
      });
      return run('checking', async (onProgress, signal) => {
        const plan = await fetch(
          file => planner.planRestore(file, onProgress),
          signal,
        );
        return ask(plan, async (...given) => {
          const summary = await plan.apply(...given);
          await Promise.allSettled([onMerged()]);
          return summary;
        });
      });
    },
  };
}
