import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { createDefaultFields, newScoreSchema, type NewScoreFields } from '@/src/data/newScoreForm';
import { useStores } from '@/src/hooks/useAppContext';
import type { Stores } from '@/src/stores/createStores';

/** Android cannot stop a swipe from closing a sheet, so what was typed is kept for the next opening. */
const drafts = new WeakMap<Stores, NewScoreFields>();

export function hasTypedText({ title, composer }: NewScoreFields): boolean {
  return title.trim() !== '' || composer.trim() !== '';
}

export function useNewScoreForm() {
  const stores = useStores();
  const form = useForm({
    resolver: zodResolver(newScoreSchema),
    defaultValues: drafts.get(stores) ?? createDefaultFields(stores.settings.getState().defaultTempo),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => (hasTypedText(values) ? drafts.set(stores, values) : drafts.delete(stores)),
      }),
    [subscribe, stores],
  );

  return { form, discardDraft: () => drafts.delete(stores) };
}
