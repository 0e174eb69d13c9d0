import type {TypeCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, SectionTitle} from '../../components';
import {useFormat} from '../../i18n/FormatContext';
import {useTypeName} from '../shared/useTypeName';

type Props = {title: string; counts: TypeCount[]};

export function TypeLines({title, counts}: Props): ReactElement | null {
  const format = useFormat();
  const nameOf = useTypeName();
  if (counts.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {counts.map(({typeId, qty}) => (
          <ListRow key={typeId} title={nameOf(typeId)} trailing={format.number(qty)} />
        ))}
      </RowGroup>
    </>
  );
}
