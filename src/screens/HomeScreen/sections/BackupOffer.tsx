import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { useSettings } from '@/hooks/useSettings';
import { useStorage } from '@/hooks/useStorage';
import { isCopyOfferDue } from '@/services/backup/copyOffer';
import { countEntries } from '@/utils/time/format';
import { BackupCard } from '../components/BackupCard';

const ON_A_DEVICE =
  'live on this device. A backup or an export keeps them safe if it is lost.';

const AT_RISK =
  'live in this browser, which may delete them: Safari does after seven days of use without a visit. ' +
  'Installing Huefelt prevents that: choose Install, or Add to Home Screen. ' +
  'Export first, as the installed app may start empty.';

function Offer({ entryCount }: { entryCount: number }): ReactNode {
  const navigation = useAppNavigation();
  const { mayBeDeleted } = useStorage();
  const { mutate: dismiss } = useAction(useServices().backup.dismissCopyOffer);
  return (
    <BackupCard
      title="Keep a copy of your journal"
      help={`Your ${countEntries(entryCount)} ${mayBeDeleted ? AT_RISK : ON_A_DEVICE}`}
      buttons={[
        {
          label: 'Back up or export',
          onPress: () =>
            navigation.navigate('SettingsTab', {
              screen: 'Settings',
              pop: true,
            }),
        },
        { label: 'Dismiss', onPress: () => dismiss() },
      ]}
    />
  );
}

/** Suggests a backup or an export, now and then, while backup is off. */
export function BackupOffer(): ReactNode {
  const entryCount = useJournal('overview', []).data?.entryCount ?? 0;
  const isDue = isCopyOfferDue(useSettings(), entryCount, Date.now());
  return isDue && <Offer entryCount={entryCount} />;
}
