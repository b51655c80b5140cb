import { createExporter, type Exporter, type ExporterNeeds } from './exporter';
import { createImporter, type Importer, type ImporterNeeds } from './importer';

export type { ExportFormat } from './exporter';
export type { ImportFlow, ImportState, RestoreRequest } from './importState';
export type { ImportPlan, MatchingPlan, Progress, TablePlan } from './types';

/** The journal's ways out and in: export and import. */
export type Transfer = Exporter & Importer;

export function createTransfer(needs: ExporterNeeds & ImporterNeeds): Transfer {
  return { ...createExporter(needs), ...createImporter(needs) };
}
