import { isPleasant } from '@/utils/emotions/sides';
import { oppositesOf } from './opposites';
import { isPleasantTerm, type Term } from './vocabulary';

/** What some typed words were taken to mean. */
export interface Reading extends Term {
  /** The text says that this pleasant feeling is missing, so the leaves are its opposites. */
  isLacking?: boolean;
  /** The term completes or corrects what was typed. */
  isRespelt?: boolean;
}

/** What it means to lack a feeling. To lack a hard one says too little. */
export function lackOf(term: Reading): Reading[] {
  return isPleasantTerm(term)
    ? [{ ...term, leafIds: oppositesOf(term.leafIds), isLacking: true }]
    : [];
}

export function withoutPleasantLeaves(reading: Reading): Reading {
  const leafIds = reading.leafIds.filter(id => !isPleasant(id));
  return { ...reading, leafIds };
}
