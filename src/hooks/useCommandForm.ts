import {commands, type EditableEntity, type Entity, type Payloads} from '@draybook/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import type {z} from 'zod';
import {showProblem} from '../components';
import type {Problem} from '../services/problems';
import {useSend, useShowProblem} from './useSend';

export type Saving = {save(): Promise<void>; isDirty: boolean; isSaved(): boolean};

export type SavingForm<Values extends FieldValues> = UseFormReturn<Values> &
  Saving & {
    /** Why the rule refused the last save, to show beside its field or line. */
    problem: Problem | null;
  };

export type CommandForm<Name extends Entity> = SavingForm<Payloads[Name]>;

type Options<Values> = {
  schema: z.ZodType<Values, Values>;
  initial: Partial<Values> | undefined;
  /** Resolves to true once the values are saved on this phone. */
  send(values: Values, onProblem: (problem: Problem) => void): Promise<boolean>;
  onSaved(values: Values): void;
};

/** A form that saves once, however often it is tapped. A new record gets its id when it opens. */
export function useSavingForm<Values extends FieldValues>({
  schema,
  initial,
  send,
  onSaved,
}: Options<Values>): SavingForm<Values> {
  const {t} = useTranslation();
  const toast = useShowProblem();
  const [defaultValues] = useState(() => ({id: newId(), ...initial}) as DefaultValues<Values>);
  const form = useForm<Values>({defaultValues, resolver: zodResolver(schema)});
  const [problem, setProblem] = useState<Problem | null>(null);
  const saved = useRef(false);

  function onProblem(found: Problem): void {
    setProblem(found);
    toast(found);
  }

  const save = form.handleSubmit(
    async values => {
      if (saved.current) return;
      saved.current = await send(values, onProblem);
      if (saved.current) onSaved(values);
    },
    () => showProblem(t('shell.checkFields')),
  );

  return {
    ...form,
    problem,
    save: () => save(),
    isDirty: form.formState.isDirty,
    isSaved: () => saved.current,
  };
}

/** A form for a new document, which the command's own schema checks. */
export function useCommandForm<Name extends Exclude<Entity, EditableEntity>>(
  entity: Name,
  initial: Partial<Payloads[Name]> | undefined,
  onSaved: (payload: Payloads[Name]) => void,
): CommandForm<Name> {
  const send = useSend();
  return useSavingForm({
    schema: commands[entity].schema as z.ZodType<Payloads[Name], Payloads[Name]>,
    initial,
    send: (payload, onProblem) => send(entity, payload, {onProblem}),
    onSaved,
  });
}
