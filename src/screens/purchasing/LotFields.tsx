import {limits, LOT_LENGTH, type Lot} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DateField, Row, TextField} from '../../components';
import {useToday} from '../../hooks/workspace';

const noLot: Lot = {lot: '', bestBefore: null};

type Props = {value: Lot[]; onChange(lots: Lot[]): void};

export function LotFields({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const lots = value.length > 0 ? value : [noLot];
  const mayAdd =
    lots.length < limits.lotsPerLine && lots.every(each => each.lot || each.bestBefore);

  function change(index: number, fields: Partial<Lot>): void {
    onChange(lots.map((lot, at) => (at === index ? {...lot, ...fields} : lot)));
  }

  return (
    <>
      {lots.map(({lot, bestBefore}, index) => (
        <Row key={index} even align="flex-start">
          <TextField
            label={t('purchasing.lot')}
            value={lot}
            onChange={typed => change(index, {lot: typed})}
            maxLength={LOT_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            clearable
            label={t('purchasing.bestBefore')}
            value={bestBefore}
            onChange={day => change(index, {bestBefore: day})}
            error={bestBefore && bestBefore < today ? t('purchasing.pastItsDate') : null}
          />
        </Row>
      ))}
      {mayAdd && (
        <Button
          compact
          variant="plain"
          icon="plus"
          label={t('purchasing.addLot')}
          onPress={() => onChange([...lots, noLot])}
        />
      )}
    </>
  );
}
