import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { OnThisDaySwitch } from '@/components/OnThisDaySwitch';
import { RowGroup } from '@/components/Rows';
import { Screen, ScreenBody } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/time/format';
import { useEarlierDays } from './useEarlierDays';

/** The entries of one date in earlier years, the latest year first. */
export function OnThisDayScreen({
  navigation,
  route,
}: ScreenProps<'OnThisDay'>): ReactNode {
  const query = useEarlierDays(route.params.date);
  return (
    <Screen>
      <Header
        title="On this day"
        subtitle="In earlier years"
        onBack={navigation.goBack}
      />
      {query.isError && (
        <ScreenBody>
          <LoadFailed query={query} />
        </ScreenBody>
      )}
      {query.isSuccess && (
        <SectionList
          sections={query.data}
          renderSectionHeader={({ section }) => (
            <SectionLabel>{formatDate(section.key, 'heading')}</SectionLabel>
          )}
          renderItem={({ item }) => <EntryRow entry={item} />}
          initialNumToRender={24}
          stickySectionHeadersEnabled={false}
          ListEmptyComponent={
            <EmptyState
              icon="history"
              title="Nothing logged"
              help="No earlier year has entries for this date."
            />
          }
          ListFooterComponent={
            <RowGroup>
              <OnThisDaySwitch />
            </RowGroup>
          }
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
  footer: { marginTop: space.lg },
});
