import { createExporter, type Exporter, type ExporterNeeds } from './exporter';
import { createImporter, type ImporterNeeds } from './importer';
import type { Importer } from './types';

export type { ExportFormat } from './exporter';
export type { ImportPlan, Progress } from './types';

/** The journal's ways out and in: export and import. */
export type Transfer = Exporter & Importer;

export function createTransfer(needs: ExporterNeeds & ImporterNeeds): Transfer {
  return { ...createExporter(needs), ...createImporter(needs) };
}
