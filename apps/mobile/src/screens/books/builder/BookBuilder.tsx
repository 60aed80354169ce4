import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { BookContent, BookPage } from '@/components/books/pages';
import { Screen } from '@/components/common';
import { useChildLabel } from '@/components/roster/useChildLabel';
import { Button, ButtonRow, Card, FormField, InlineMessage, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { countOf, dotted } from '@/utils/wording';
import type { Child } from '@sprout/core';

import { ChildChoice } from './ChildChoice';
import { PageChoice } from './PageChoice';
import { PageOrder } from './PageOrder';
import { useBookForm } from './useBookForm';
import { useDateRange } from './useDateRange';
import { BookPages } from '../reading/BookPages';

const STEPS = choicesOf({ choose: 'Choose', arrange: 'Arrange', preview: 'Preview' });
type BuilderStep = (typeof STEPS)[number]['value'];

interface BookBuilderProps {
  firstChild: Child;
  /** The book to edit; without one, a book is started. */
  content: BookContent | undefined;
}

export const BookBuilder = ({ firstChild, content }: BookBuilderProps) => {
  const { form, control, saving, failure, sent, save } = useBookForm(firstChild, content);
  const [child, title, message, pages] = useWatch({
    control,
    name: ['child', 'title', 'message', 'pages'],
  });
  const childLabel = useChildLabel(child);
  const range = useDateRange();
  const scroller = useRef<ScrollView>(null);
  const [step, showStep] = useState<BuilderStep>('choose');
  const next = STEPS[STEPS.findIndex(({ value }) => value === step) + 1];
  const isPublished = content?.book.status === 'published';

  const setStep = (to: BuilderStep) => {
    showStep(to);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const setPages = (to: BookPage[]) =>
    form.setValue('pages', to, { shouldDirty: true, shouldValidate: true });
  const finish = async (then: 'keep' | 'publish') => {
    await save(then);
    if (form.getFieldState('title').invalid || form.getFieldState('message').invalid) {
      setStep('arrange');
    }
  };

  return (
    <Screen
      scrollRef={scroller}
      scroll={step !== 'preview'}
      title={content ? 'Edit growth book' : 'New growth book'}
      subtitle={dotted(childLabel, countOf(pages.length, 'page'))}
      toolbar={<Segmented options={STEPS} value={step} onChange={setStep} />}
      footer={
        <>
          <InlineMessage text={form.formState.errors.pages?.message ?? failure} />
          <ButtonRow>
            {(next || !isPublished) && (
              <Button
                title={isPublished ? 'Save changes' : 'Save draft'}
                variant="secondary"
                disabled={saving}
                onPress={() => finish('keep')}
              />
            )}
            {next ? (
              <Button title="Next" onPress={() => setStep(next.value)} />
            ) : (
              <Button
                title={isPublished ? 'Save changes' : 'Publish'}
                loading={saving}
                onPress={() => finish(isPublished ? 'keep' : 'publish')}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {step === 'choose' && (
        <PageChoice childId={child.id} range={range} pages={pages} onChange={setPages}>
          {!sent && (
            <ChildChoice
              child={child}
              hasPages={pages.length > 0}
              onChange={to => {
                form.setValue('child', to);
                setPages([]);
              }}
            />
          )}
        </PageChoice>
      )}
      {step === 'arrange' && (
        <>
          <Card bare className="gap-4 rounded-xl p-3.5">
            <FormField control={control} name="title" label="Cover title" />
            <FormField control={control} name="message" label="Teacher’s message" multiline />
          </Card>
          <PageOrder pages={pages} onChange={setPages} />
        </>
      )}
      {step === 'preview' && <BookPages childName={child.name} {...{ title, message, pages }} />}
    </Screen>
  );
};
