import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from '@/components/keyboard';
import { space } from '@/theme';
import type { AllParams } from '@/types/navigation';
import type { EntryValues, InitialForm } from '@/utils/entry/entryForm';
import { DeleteButton } from './components/DeleteButton';
import { FormFrame } from './components/FormFrame';
import { LeaveGuard } from './components/LeaveGuard';
import { useDelete } from './hooks/useDelete';
import { useDraft } from './hooks/useDraft';
import { useSave } from './hooks/useSave';
import { EmotionSection } from './sections/EmotionSection';
import { FormHeader } from './sections/FormHeader';
import { NoteSection } from './sections/NoteSection';
import { SaveBar } from './sections/SaveBar';
import { TagsSection } from './sections/TagsSection';
import { WhenSection } from './sections/WhenSection';

interface Props {
  initial: InitialForm;
  params: AllParams['Entry'];
}

/** A Save or a Delete under way cannot be discarded, and leaves by itself. */
const wait = (): void => {};

/** Each section watches its own field, so a keystroke redraws nothing here. */
export function EntryForm({ initial, params }: Props): ReactNode {
  const form = useForm<EntryValues>({
    defaultValues: initial.values,
    mode: 'onChange',
  });
  const draft = useDraft(form, initial);
  const saving = useSave(initial, params.via);
  const deleting = useDelete(initial);
  const [isWriting, setWriting] = useState(false);
  const stopWriting = isWriting ? () => setWriting(false) : undefined;
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const whenTop = useRef(0);

  const save = form.handleSubmit(
    values => saving.mutate(values),
    ({ when, typedTag }) => {
      if (when || typedTag) {
        setWriting(false);
        scroller.current?.scrollTo({ y: whenTop.current, animated: false });
      }
    },
  );

  return (
    <FormProvider {...form}>
      <FormFrame
        scroller={scroller}
        header={
          <FormHeader initial={initial} onStopWriting={stopWriting}>
            {initial.isEdit && (
              <DeleteButton
                onDelete={() => deleting.mutate(form.getValues())}
              />
            )}
          </FormHeader>
        }
        footer={
          <SaveBar
            busy={saving.isPending || saving.isSuccess}
            saveError={saving.error}
            draftFailure={draft.failure}
            onSave={save}
          />
        }
      >
        <View style={isWriting ? styles.hidden : styles.details}>
          <EmotionSection params={params} />
          <View onLayout={e => (whenTop.current = e.nativeEvent.layout.y)}>
            <WhenSection times={initial.times} />
          </View>
          <TagsSection initial={initial} />
        </View>
        <NoteSection
          initial={initial.values.note}
          isWriting={isWriting}
          onWritingChange={setWriting}
        />
      </FormFrame>
      {!saving.isSuccess && !deleting.isSuccess && (
        <LeaveGuard
          initial={initial}
          draft={draft}
          instead={saving.isPending || deleting.isPending ? wait : stopWriting}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.lg },
  hidden: { display: 'none' },
});
