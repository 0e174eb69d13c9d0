import {editables, type EditableEntity, type FormFields, type Payloads} from '@draybook/domain';
import {useState} from 'react';
import type {RecordFormParams} from '../params/recordForm';
import {useSavingForm, type SavingForm} from './useCommandForm';
import {useSend} from './useSend';
import {useRow} from './workspace';

export type RecordForm<Name extends EditableEntity> = SavingForm<FormFields[Name]> & {
  isNew: boolean;
};

/** A form that makes a record or edits one. An edit sends only what was changed in the form. */
export function useRecordForm<Name extends EditableEntity>(
  entity: Name,
  {initial, refused}: RecordFormParams<Name>,
  blank: Partial<FormFields[Name]>,
  onSaved: (fields: FormFields[Name]) => void,
): RecordForm<Name> {
  const send = useSend();
  const {table, fields, fieldsOf, editOf} = editables[entity];
  const given = (refused ?? initial ?? {}) as Payloads[Name];
  // A sync may change the record while the form is open.
  const [shown] = useState(useRow(table, given.id));

  const form = useSavingForm({
    schema: fields,
    initial: shown ? fieldsOf(shown, given) : {...blank, ...given},
    send: (typed, onProblem) =>
      send(entity, shown ? editOf(shown, typed) : (typed as Payloads[Name]), {
        fixes: refused,
        onProblem,
      }),
    onSaved,
  });
  return {...form, isNew: !shown};
}
