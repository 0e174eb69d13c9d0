import {limits, type TypeCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertText, Column, ListRow, RowGroup, SectionTitle, Stepper} from '../../components';
import {useRow} from '../../hooks/workspace';
import {space} from '../../theme';
import {useTypeName} from '../shared/useTypeName';

type Props = {
  vanId: string;
  lines: TypeCount[];
  onChange(typeId: string, qty: number): void;
};

export function EmptiesSteppers({vanId, lines, onChange}: Props): ReactElement | null {
  const {t} = useTranslation();
  const nameOf = useTypeName();
  const counts = useRow('vanHoldings', vanId)?.counts;

  function renderLine({typeId, qty}: TypeCount): ReactElement {
    const [name, held] = [nameOf(typeId), counts?.[typeId] ?? 0];
    return (
      <Column key={typeId} gap={space.xs}>
        <ListRow
          title={name}
          detail={t('vans.held', {count: held})}
          trailing={
            <Stepper
              compact
              label={name}
              value={qty}
              max={limits.qty}
              onChange={next => onChange(typeId, next)}
            />
          }
        />
        {qty > held && (
          <AlertText variant="detail" tone="bad">
            {t('problems.emptiesShort', {name, held})}
          </AlertText>
        )}
      </Column>
    );
  }

  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('vans.empties')} />
      <RowGroup>{lines.map(renderLine)}</RowGroup>
    </>
  );
}
