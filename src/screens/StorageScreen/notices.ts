import type { StorageProblem } from '@/services/storage';
import type { IconName } from '@/theme';

export type Remedy = 'retry' | 'share' | 'afresh';

interface Notice {
  icon: IconName;
  title: string;
  help: string;
  /** The likeliest to help first. */
  remedies: Remedy[];
}

export const NOTICES: Record<StorageProblem, Notice> = {
  damaged: {
    icon: 'file-alert-outline',
    title: 'Your journal file is damaged',
    help: 'Huefelt has left it just as it is. Keep a copy, as much of it may still be recovered. You can then start afresh and bring back a backup or an export.',
    remedies: ['share', 'afresh', 'retry'],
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
  failed: {
    icon: 'alert-circle-outline',
    title: 'Your journal could not be opened',
    help: 'Nothing in it has been changed.',
    remedies: ['retry', 'share'],
  },
};
