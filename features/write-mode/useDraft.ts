import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Collection,
  firstDraft,
  type JsonObject,
  type LeftOutField,
  readDraft,
  type StoredDocument,
  withFieldInDraft,
} from '@midwatch/core';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  type ControllerRenderProps,
  useController,
  useForm,
  type UseFormHandleSubmit,
} from 'react-hook-form';
import { z } from 'zod/v3';

interface DraftForm {
  input: ControllerRenderProps<{ json: string }, 'json'>;
  /** As of the last pause between keystrokes. */
  reading: ReturnType<typeof readDraft>;
  isEdited: boolean;
  leftOut: LeftOutField[];
  bringIn: (key: string) => void;
  handleSubmit: UseFormHandleSubmit<{ json: string }, { json: JsonObject }>;
}

/** The text being edited, and the fields that it changes. */
export function useDraft(document: StoredDocument, collection: Collection): DraftForm {
  const [{ text: untouched, leftOut }, setShown] = useState(() => firstDraft(document.data));
  const read = useMemo(() => {
    const absent = leftOut.map(({ key }) => key);
    return (text: string) => readDraft(text, document, collection, absent);
  }, [document, collection, leftOut]);

  const changedFields = z
    .string()
    .transform((text) => read(text).changed)
    .refine((fields) => fields !== undefined);
  const { control, handleSubmit } = useForm({
    defaultValues: { json: untouched },
    resolver: zodResolver(z.object({ json: changedFields })),
    reValidateMode: 'onSubmit',
  });
  const input = useController({ name: 'json', control }).field;
  const settled = useDeferredValue(input.value);

  function bringIn(key: string): void {
    input.onChange(withFieldInDraft(input.value, document.data, key));
    setShown({
      text: withFieldInDraft(untouched, document.data, key),
      leftOut: leftOut.filter((field) => field.key !== key),
    });
  }

  const readSettled = useDeferredValue(read);
  return {
    input,
    reading: useMemo(() => readSettled(settled), [readSettled, settled]),
    isEdited: input.value !== untouched,
    leftOut,
    bringIn,
    handleSubmit,
  };
}
