import {MOST_PIECES, type TypeCount} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {Button, ListRow, RowGroup, SectionTitle, Stepper, type IconName} from '../../components';
import type {EmptiesType} from './useTypes';

type Props = {
  title: string;
  types: EmptiesType[];
  counts: TypeCount[];
  detailOf(typeId: string): string | null;
  /** The button that brings out the types which `counts` doesn't name. */
  more: {icon: IconName; label: string};
  onChange(count: TypeCount): void;
};

export function TypeSteppers({
  title,
  types,
  counts,
  detailOf,
  more,
  onChange,
}: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const figures = new Map(counts.map(({typeId, qty}) => [typeId, qty]));
  const shown = types.filter(({id}) => showsAll || figures.has(id));
  return (
    <>
      {shown.length > 0 && <SectionTitle title={title} />}
      <RowGroup>
        {shown.map(({id, name}) => (
          <ListRow
            key={id}
            title={name}
            detail={detailOf(id)}
            trailing={
              <Stepper
                compact
                label={`${title}: ${name}`}
                value={figures.get(id) ?? 0}
                max={MOST_PIECES}
                onChange={qty => onChange({typeId: id, qty})}
              />
            }
          />
        ))}
      </RowGroup>
      {shown.length < types.length && (
        <Button variant="soft" {...more} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
