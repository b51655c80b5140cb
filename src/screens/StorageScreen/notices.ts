import type { StorageProblem, StorageState } from '@/services/storage';
import type { IconName } from '@/theme';
import { explain } from '@/utils/errors';
import { formatNumber } from '@/utils/time/format';

/** Why the journal is not open, or `unreadable` for an open one with damaged values. */
export type Problem = StorageProblem | 'unreadable';

export type Remedy = 'retry' | 'carryOn' | 'share' | 'afresh';

interface Notice {
  icon: IconName;
  title: string;
  help: string;
  /** The likeliest to help first. */
  remedies: Remedy[];
}

const NOTICES: Record<Exclude<Problem, 'failed'>, Notice> = {
  damaged: {
    icon: 'file-alert-outline',
    title: 'Your journal file is damaged',
    help: 'Huefelt has left it just as it is. Keep a copy, as much of it may still be recovered. You can then start afresh and bring back a backup or an export.',
    remedies: ['share', 'afresh', 'retry'],
  },
  unreadable: {
    icon: 'file-alert-outline',
    title: 'Part of your journal is damaged',
    help: 'Huefelt leaves out what it cannot read. You can carry on with the rest, and export it in Settings. To be rid of the damage, start afresh and bring back a backup or an export.',
    remedies: ['carryOn', 'share', 'afresh'],
  },
  emptied: {
    icon: 'file-hidden',
    title: 'Your journal file is empty',
    help: 'There was a journal here, but its file has been emptied or removed. You can start afresh and bring back a backup or an export.',
    remedies: ['afresh', 'share', 'retry'],
  },
  newer: {
    icon: 'update',
    title: 'This journal is from a newer Huefelt',
    help: 'Your entries are safe, and this version has not touched them. Update Huefelt to open them again.',
    remedies: ['share', 'afresh'],
  },
  elsewhere: {
    icon: 'tab',
    title: 'Your journal is open in another tab',
    help: 'Carry on there, or close that tab and it will open here by itself.',
    remedies: [],
  },
  refused: {
    icon: 'database-off-outline',
    title: 'This browser has refused storage',
    help: 'Nothing you logged would be kept. Allow this site to save data, or leave private browsing.',
    remedies: ['retry'],
  },
};

function failureNotice({ error, upgrade }: StorageState): Notice {
  const advice =
    upgrade && error?.code === 'full'
      ? `This device is out of storage space. Free up ${formatNumber(Math.ceil(upgrade.bytesNeeded / 1e6))} MB and try again.`
      : explain(error);
  return {
    icon: 'alert-circle-outline',
    title: `Your journal could not be ${upgrade ? 'updated' : 'opened'}`,
    help: `Nothing in it has been changed. ${advice}`,
    remedies: ['retry', 'share'],
  };
}

export function noticeFor(problem: Problem, state: StorageState): Notice {
  return problem === 'failed' ? failureNotice(state) : NOTICES[problem];
}
