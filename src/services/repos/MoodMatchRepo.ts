import type { Sql } from '@/services/db/types';
import type { MoodMatch } from '@/types/journal';
import { isLeafId } from '@/utils/emotions/catalogue';
import { replaceRows } from './bulkRows';
import { parseStored } from './storedJson';

/** The leaf that the user chose for each mood of an imported file. */
export interface MoodMatchRepo {
  all(): Promise<MoodMatch[]>;
  /** Adds each match, or replaces the one for its mood. */
  put(matches: readonly MoodMatch[]): Promise<void>;
}

export function moodMatchRepo(sql: Sql): MoodMatchRepo {
  return {
    async all() {
      const rows = await sql.all<{ json: string; leafId: string }>(
        'SELECT mood_json AS json, emotion_id AS leafId FROM mood_matches',
      );
      return rows.flatMap(({ json, leafId }): MoodMatch[] => {
        const mood = parseStored(json);
        return typeof mood === 'string' && isLeafId(leafId)
          ? [[mood, leafId]]
          : [];
      });
    },

    put: matches =>
      replaceRows(
        sql,
        'mood_matches',
        matches.map(([mood, leafId]) => ({
          mood_json: JSON.stringify(mood),
          emotion_id: leafId,
        })),
      ),
  };
}
