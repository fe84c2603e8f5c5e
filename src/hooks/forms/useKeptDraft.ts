import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { sameValue } from "@/domain/mergeEdits";
import type { KeyValueStore } from "@/offline/ports";
import { reportAs } from "@/offline/reportError";
import { decodeStored, encodeStored } from "@/offline/storedValue";
import { useSession } from "../useSession";

const PREFIX = "draft/";
/** Android reads no stored value over 2 MB, and a draft must leave room for learners' progress. */
const MAX_CHARS = 600_000;

const textFields = z.record(z.string(), z.string());
const notesSchema = z.record(z.string(), z.string().optional());
type Notes = z.infer<typeof notesSchema>;

export type KeptDraftOptions = {
  /** What any of the fields may hold while it is being typed, if that is not just text. Every field is optional. */
  fields?: z.ZodType<FieldValues>;
  /** Stored and restored with the text, such as the version that it was typed over. */
  notes?: Notes;
};

export type KeptDraft = {
  /** The form shows text from an earlier visit. */
  restored: boolean;
  notes: Notes;
  addNotes(notes: Notes): void;
  /** Call once the text is saved or given up. It also removes the drafts whose keys go on from this one with a slash. */
  forget(): void;
  /** Forgets the draft, and puts the form back as it would have opened without one. */
  startAgain(): void;
};

async function removeDrafts(store: KeyValueStore, name: string): Promise<void> {
  await store.remove(name);
  for (const nested of await store.keys(`${name}/`)) await store.remove(nested);
}

/**
 * Keeps what is typed in a signed-in user's form on the device, and puts it back when the form with this key next opens.
 * So neither a reload, the app being closed nor an expired session loses it. The key must not change while mounted.
 */
export function useKeptDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  key: string,
  { fields = textFields, notes: firstNotes = {} }: KeptDraftOptions = {},
): KeptDraft {
  const { store } = useSession();
  const name = PREFIX + key;
  const { defaultValues } = form.formState;
  const [fresh] = useState({ values: defaultValues as DefaultValues<Input>, notes: firstNotes });
  const [notes, setNotes] = useState(firstNotes);
  const [restored, setRestored] = useState(false);
  /** The form has shown what is stored. A draft that could not be read is never removed for matching an empty form. */
  const shown = useRef(false);

  const restore = useEffectEvent((text: string | null): void => {
    if (text === null || !sameValue(form.getValues(), defaultValues)) return;
    const draft = decodeStored(text, z.object({ before: fields, typed: fields, notes: notesSchema }));
    showEdits(form, { ...form.getValues(), ...draft.before }, { ...form.getValues(), ...draft.typed });
    setNotes(draft.notes);
    setRestored(true);
    shown.current = true;
  });

  useEffect(() => {
    store
      .get(name)
      .then((text) => restore(text))
      .catch(reportAs("reading a draft"));
  }, [store, name]);

  useEffect(() => {
    function keep({ values }: { values: FieldValues }): void {
      const base: FieldValues = defaultValues ?? {};
      const changed = Object.keys(values).filter((field) => !sameValue(values[field], base[field]));
      const partOf = (all: FieldValues): FieldValues => Object.fromEntries(changed.map((field) => [field, all[field]]));
      const text = encodeStored({ before: partOf(base), typed: partOf(values), notes });
      shown.current ||= changed.length > 0;
      if (changed.length > 0 && text.length <= MAX_CHARS) store.set(name, text).catch(reportAs("storing a draft"));
      if (changed.length === 0 && shown.current) store.remove(name).catch(reportAs("removing a draft"));
    }
    keep({ values: form.getValues() });
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, store, name, defaultValues, notes]);

  function forget(): void {
    removeDrafts(store, name).catch(reportAs("removing a draft"));
    setRestored(false);
  }

  return {
    restored,
    notes,
    addNotes: (added) => setNotes((earlier) => ({ ...earlier, ...added })),
    forget,
    startAgain() {
      form.reset(fresh.values);
      setNotes(fresh.notes);
      forget();
    },
  };
}

/** Fills a form with `typed`, as unsaved changes to `base`. */
export function showEdits<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  base: Input,
  typed: Input,
): void {
  form.reset(base);
  form.reset(typed, { keepDefaultValues: true });
}

/** Reports, once, the rest of the key of a draft that was left under `prefix`, so that its form can be opened again. */
export function useDraftLeftUnder(prefix: string, onFound: (rest: string) => void): void {
  const { store } = useSession();
  const found = useEffectEvent(onFound);
  useEffect(() => {
    const start = PREFIX + prefix;
    store
      .keys(start)
      .then(([name]) => name && found(name.slice(start.length)))
      .catch(reportAs("looking for a draft"));
  }, [store, prefix]);
}
