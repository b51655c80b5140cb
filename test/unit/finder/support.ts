import feelingWords from '@/assets/feelingWords.json';
import { findFeelings } from '@/utils/finder';

export const leavesFor = (text, vocabulary?) =>
  findFeelings(text, vocabulary).map(({ leafId }) => leafId);

export { isPleasant } from '@/utils/emotions/sides';

export const WORDS = Object.keys(feelingWords);
