import {useMemo, type ComponentProps, type ReactElement} from 'react';
import {ChoiceField} from '../../components';

type Props = Omit<ComponentProps<typeof ChoiceField>, 'options'> & {
  rows: readonly {id: string; name: string}[];
};

/** Picks a supplier, a warehouse, a person or the like by its name. */
export function NamedChoice({rows, ...field}: Props): ReactElement {
  const options = useMemo(() => rows.map(({id, name}) => ({id, title: name})), [rows]);
  return <ChoiceField {...field} options={options} />;
}
