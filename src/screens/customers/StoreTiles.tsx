import type {Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tile, TileGrid} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useUsesEmpties} from '../../hooks/useUses';
import {isOfferedTo, storeActions, workTables} from './storeActions';

type Props = {
  customer: Customer;
  /** The screen's own tile, which completes the second row. */
  children?: ReactElement;
};

export function StoreTiles({customer, children}: Props): ReactElement {
  const {t} = useTranslation();
  const usesEmpties = useUsesEmpties();
  const go = useGo();
  return (
    <TileGrid>
      {workTables
        .filter(table => isOfferedTo(customer, table))
        .filter(table => table !== 'recoveries' || usesEmpties)
        .map(table => (
          <Tile
            key={table}
            icon={storeActions[table].icon}
            label={t(`customers.records.${table}.tile`)}
            onPress={() => storeActions[table].start(customer.id, go)}
          />
        ))}
      {children}
    </TileGrid>
  );
}
