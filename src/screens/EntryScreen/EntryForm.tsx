import { memo, useRef, useState, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';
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
import { useExit } from './hooks/useExit';
import { FeelingSection } from './sections/FeelingSection';
import { FormHeader } from './sections/FormHeader';
import { NoteSection } from './sections/NoteSection';
import { SaveBar } from './sections/SaveBar';
import { TagsSection } from './sections/TagsSection';
import { WhenSection } from './sections/WhenSection';

interface Props {
  initial: InitialForm;
  params: AllParams['Entry'];
}

/** The form of a new entry, an edit or a draft. */
export function EntryForm(props: Props): ReactNode {
  const form = useForm<EntryValues>({ defaultValues: props.initial.values });
  return <FormSections {...props} form={form} />;
}

/**
 * The form's outline. It is memoised because `useForm` renders twice as it mounts, and
 * each section watches its own field, so a keystroke redraws nothing here.
 */
const FormSections = memo(function Sections({
  form,
  initial,
  params,
}: Props & { form: UseFormReturn<EntryValues> }): ReactNode {
  const exit = useExit();
  const draft = useDraft(form, initial);
  const deleting = useDelete(initial, exit);
  const [isFullScreen, setFullScreen] = useState(false);
  const leaveFullScreen = isFullScreen ? () => setFullScreen(false) : undefined;
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const details = useRef<View>(null);

  function showErrors({ feelings }: FieldErrors<EntryValues>): void {
    setFullScreen(false);
    requestAnimationFrame(() =>
      details.current?.measure((_, top) =>
        scroller.current?.scrollTo({ y: feelings ? 0 : top, animated: false }),
      ),
    );
  }

  // People open a saved entry to read it.
  const isNoteFirst = initial.isEdit && initial.values.note !== '';
  const note = (
    <NoteSection isFullScreen={isFullScreen} setFullScreen={setFullScreen} />
  );

  return (
    <FormProvider {...form}>
      <FormFrame
        scroller={scroller}
        header={
          <FormHeader initial={initial} onLeaveFullScreen={leaveFullScreen}>
            {initial.isEdit && (
              <DeleteButton
                onDelete={() => deleting.mutate(form.getValues())}
              />
            )}
          </FormHeader>
        }
        footer={
          <SaveBar
            initial={initial}
            draft={draft}
            exit={exit}
            via={params.via}
            onInvalid={showErrors}
          />
        }
      >
        <FeelingSection
          params={params}
          isNew={!initial.isEdit}
          hasBodyLine={!isNoteFirst}
          isHidden={isFullScreen}
        />
        {isNoteFirst && note}
        <View
          ref={details}
          collapsable={false}
          style={isFullScreen ? styles.hidden : styles.details}
        >
          <WhenSection initial={initial} />
          <TagsSection initial={initial} />
        </View>
        {!isNoteFirst && note}
      </FormFrame>
      <LeaveGuard
        initial={initial}
        draft={draft}
        exit={exit}
        isDeleting={deleting.isPending}
        onBack={leaveFullScreen}
      />
    </FormProvider>
  );
});

const styles = StyleSheet.create({
  details: { gap: space.xs, marginTop: space.sm },
  hidden: { display: 'none' },
});
