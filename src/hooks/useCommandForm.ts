import {commands, type Entity, type Payloads} from '@draybook/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm, type DefaultValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import type {z} from 'zod';
import {showProblem} from '../components';
import type {Problem} from '../services/problems';
import {useSend, useShowProblem} from './useSend';

export type Saving = {save(): Promise<void>; isDirty: boolean; isSaved(): boolean};

export type CommandForm<Name extends Entity> = UseFormReturn<Payloads[Name]> &
  Saving & {
    /** Why the rule refused the last save, to show beside its field or line. */
    problem: Problem | null;
  };

/** A form that the command's own schema checks. A new record gets its id when the form opens. */
export function useCommandForm<Name extends Entity>(
  entity: Name,
  initial: Partial<Payloads[Name]> | undefined,
  onSaved: (payload: Payloads[Name]) => void,
): CommandForm<Name> {
  const {t} = useTranslation();
  const send = useSend();
  const toast = useShowProblem();
  const [defaultValues] = useState(
    () => ({id: newId(), ...initial}) as DefaultValues<Payloads[Name]>,
  );
  const schema = commands[entity].schema as z.ZodType<Payloads[Name], Payloads[Name]>;
  const form = useForm<Payloads[Name]>({defaultValues, resolver: zodResolver(schema)});
  const [problem, setProblem] = useState<Problem | null>(null);
  const saved = useRef(false);

  function onProblem(found: Problem): void {
    setProblem(found);
    toast(found);
  }

  const save = form.handleSubmit(
    async payload => {
      if (saved.current) return;
      saved.current = await send(entity, payload, {onProblem});
      if (saved.current) onSaved(payload);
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
