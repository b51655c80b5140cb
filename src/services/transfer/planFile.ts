import { stepOf } from '@/services/db/progress';
import type { Journal } from '@/services/journal/types';
import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import type { JournalData } from '@/types/journal';
import { OPENED, openFile } from './files/openFile';
import { checkExport, isExport, readExport } from './readExport';
import type { ExportPlan, ImportPlan } from './types';

/** How much of a check's time has passed when an export is compared with the journal. */
const CHECKED = 0.85;

async function planMerge(
  journal: Journal,
  data: JournalData,
  onProgress?: Progress,
): Promise<ExportPlan> {
  return {
    kind: 'export',
    summary: await journal.previewMerge(data, stepOf(onProgress, CHECKED, 1)),
    apply: (...given) => journal.merge(data, ...given),
  };
}

/** Plans a file that has to be Huefelt's JSON. */
export async function planExport(
  journal: Journal,
  file: ByteSource,
  onProgress?: Progress,
): Promise<ExportPlan> {
  const data = await readExport(file, stepOf(onProgress, 0, CHECKED));
  return planMerge(journal, data, onProgress);
}

/** Plans a file from Huefelt or from any other app. */
export async function planFile(
  journal: Journal,
  file: ByteSource,
  onProgress?: Progress,
): Promise<ImportPlan> {
  const { json, head } = await openFile(file, stepOf(onProgress, 0, OPENED));
  if (!isExport(json)) {
    const { planOtherJson, planTable } = await import('./planOtherFile');
    const plan = head
      ? await planTable(journal, file, head, onProgress)
      : await planOtherJson(journal, json, stepOf(onProgress, OPENED, 1));
    if (plan) {
      return plan;
    }
  }
  const data = await checkExport(json, stepOf(onProgress, OPENED, CHECKED));
  return planMerge(journal, data, onProgress);
}
