import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Header } from '@/components/Header';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isLocalDate } from '@/utils/time/calendar';
import { emotionOf } from '@/utils/emotions/catalogue';
import type { EntryValues, InitialForm } from '@/utils/entry/entryForm';
import { formatDate } from '@/utils/time/format';

interface Props {
  initial: InitialForm;
  /** Given while the note has the whole screen. */
  onLeaveFullScreen?: () => void;
  children: ReactNode;
}

function titleOf({ isEdit, isDraft }: InitialForm): string {
  if (isDraft) {
    return isEdit ? 'Unsaved edit' : 'Your draft';
  }
  return isEdit ? 'Edit entry' : 'New entry';
}

export function FormHeader({
  initial,
  onLeaveFullScreen,
  children,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const [{ emotionId }, { date }] = useWatch<EntryValues, ['feelings', 'when']>(
    {
      name: ['feelings', 'when'],
    },
  );
  const day = date && isLocalDate(date) ? formatDate(date, 'day') : 'No date';

  return onLeaveFullScreen ? (
    <Header
      title={emotionOf(emotionId).name}
      subtitle={day}
      icon="arrow-collapse"
      backLabel="Leave full screen"
      onBack={onLeaveFullScreen}
    />
  ) : (
    <Header
      title={titleOf(initial)}
      subtitle={day}
      icon="close"
      backLabel="Cancel"
      onBack={navigation.goBack}
    >
      {children}
    </Header>
  );
}
