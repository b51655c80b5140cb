import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Header } from '@/components/Header';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isLocalDate } from '@/utils/calendar';
import { emotionOf } from '@/utils/emotions';
import type { EntryValues, Opening } from '@/utils/entryForm';
import { formatDate } from '@/utils/format';

interface Props {
  opening: Opening;
  /** Given while the note has the whole screen. */
  onStopWriting?: () => void;
  children: ReactNode;
}

function titleOf({ isEdit, isDraft }: Opening): string {
  if (isDraft) {
    return isEdit ? 'Unsaved edit' : 'Your draft';
  }
  return isEdit ? 'Edit entry' : 'New entry';
}

export function FormHeader({
  opening,
  onStopWriting,
  children,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const [emotionId, { date }] = useWatch<EntryValues, ['emotionId', 'when']>({
    name: ['emotionId', 'when'],
  });
  const day = date && isLocalDate(date) ? formatDate(date, 'day') : 'No date';

  return onStopWriting ? (
    <Header
      title={emotionOf(emotionId).name}
      subtitle={day}
      icon="arrow-collapse"
      backLabel="Leave full screen"
      onBack={onStopWriting}
    />
  ) : (
    <Header
      title={titleOf(opening)}
      subtitle={day}
      icon="close"
      backLabel="Cancel"
      onBack={navigation.goBack}
    >
      {children}
    </Header>
  );
}
