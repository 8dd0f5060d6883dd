import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { ConfirmDialog } from '@/src/components/controls/ConfirmDialog';
import { Sheet } from '@/src/components/controls/Sheet';
import { createScoreFromValues } from '@/src/data/newScoreForm';
import { useAddScore } from '@/src/hooks/useAddScore';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';

import { FormTextField } from './FormTextField';
import { MusicFields } from './MusicFields';
import { PartsField } from './PartsField';
import { hasTypedText, useNewScoreForm } from './useNewScoreForm';

export function NewScoreSheet() {
  const { form, discardDraft } = useNewScoreForm();
  const { addScore, isAdding, failureMessage } = useAddScore('replace', discardDraft);
  const closeScreen = useCloseScreen();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    addScore(createScoreFromValues(values));
  });
  const requestClose = () => {
    Keyboard.dismiss();
    if (hasTypedText(form.getValues())) setIsConfirmingDiscard(true);
    else closeScreen();
  };
  const footer = (
    <>
      {failureMessage !== null && <Banner isError message={failureMessage} />}
      <Button label="Create" isBusy={isAdding} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet title="New Score" closeLabel="Cancel" onClose={requestClose} footer={footer}>
        <FormTextField name="title" label="Title" placeholder="Name your piece" autoCapitalize="words" />
        <FormTextField name="composer" label="Composer" placeholder="Optional" autoCapitalize="words" />
        <PartsField />
        <MusicFields />
        {isConfirmingDiscard && (
          <ConfirmDialog
            title="Discard this score?"
            message="It has not been created yet, so what you typed will be lost."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => {
              discardDraft();
              closeScreen();
            }}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
