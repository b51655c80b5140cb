import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { LogAgain } from '@/components/LogAgain';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { HomeJournal } from '@/services/home';
import { space } from '@/theme';
import { LastSevenDays } from '../components/LastSevenDays';
import { useIsShort } from '../hooks/useIsShort';
import { useSideMargin } from '../hooks/useSideMargin';
import { FirstRun } from './FirstRun';

interface Props {
  journal: HomeJournal;
  isSplit: boolean;
  /** The year's card. */
  children: ReactNode;
}

const FamiliarFeelings = memo((): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <LogAgain
      sideMargin={useSideMargin() + space.md}
      onChoose={emotionId =>
        navigation.navigate('Entry', { emotionId, via: 'again' })
      }
    />
  );
});

/**
 * The quickest ways to a new entry, around the year's card: under it, or above
 * it where they would be out of sight.
 */
export function QuickLog({ journal, isSplit, children }: Props): ReactNode {
  const isShort = useIsShort();
  const isEmpty = journal.entryCount === 0;
  return (
    <>
      {isShort && isEmpty && <FirstRun isCompact />}
      {isShort && !isEmpty && (
        <Card style={styles.card}>
          <FamiliarFeelings />
        </Card>
      )}
      {children}
      {!isShort && isEmpty && <FirstRun />}
      {!isEmpty && (
        <Card style={styles.card}>
          <LastSevenDays
            today={journal.today}
            cells={journal.weekCells}
            isSplit={isSplit}
          />
          {!isShort && <FamiliarFeelings />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: 0, paddingBottom: space.sm },
});
