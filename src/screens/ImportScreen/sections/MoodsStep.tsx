import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { ScreenBody } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { EmptyState } from '@/components/EmptyState';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import { space } from '@/theme';
import type { ImportPreview, Mood } from '@/types/import';
import { countOf, formatNumber } from '@/utils/time/format';
import { ActionBar } from '../components/ActionBar';
import { LongList } from '../components/LongList';
import { MoodRow } from '../components/MoodRow';
import { describeSize } from '../previewWords';
import { PreviewNotes } from './PreviewNotes';
import { YearAfterImport } from './YearAfterImport';

/** With this many moods unmatched, they can all be given one feeling. */
const MANY = 3;

interface Props {
  preview: ImportPreview;
  onChoose: (moods: Mood[]) => void;
  onBack: () => void;
}

export function MoodsStep({ preview, onChoose, onBack }: Props): ReactNode {
  const { importMatched, close } = useImportFlow();
  const chosen = useImportState(state => state.chosen);
  const moods = preview.moods.map(mood => ({
    ...mood,
    leafId: chosen[mood.key] ?? mood.leafId,
  }));
  const unmatched = moods.filter(({ leafId }) => !leafId);

  return (
    <>
      <Header
        title={`From ${preview.appName}`}
        subtitle={describeSize(preview)}
        onBack={onBack}
      />
      <ScreenBody>
        {preview.picture ? (
          <>
            <SectionLabel>
              Match your moods.
              {preview.keepsWords && ' Each entry keeps its own word.'}
            </SectionLabel>
            {unmatched.length >= MANY && (
              <Button
                kind="outline"
                label={`Give the ${formatNumber(unmatched.length)} unmatched one feeling`}
                onPress={() => onChoose(unmatched)}
              />
            )}
            <Card style={styles.moods}>
              <LongList items={moods}>
                {mood => (
                  <MoodRow key={mood.key} mood={mood} onChoose={onChoose} />
                )}
              </LongList>
            </Card>
            <YearAfterImport {...preview.picture} moods={moods} />
          </>
        ) : (
          <EmptyState
            icon="check-circle-outline"
            title="Nothing to import"
            help="This file has nothing new for your journal."
          />
        )}
        <PreviewNotes preview={preview} />
      </ScreenBody>
      {preview.picture ? (
        <ActionBar
          label="Import"
          missing={
            unmatched.length > 0
              ? `${countOf(unmatched.length, 'mood')} left to match`
              : null
          }
          onPress={importMatched}
        />
      ) : (
        <ActionBar label="Close" onPress={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moods: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
