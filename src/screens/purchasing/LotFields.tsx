import {
  limits,
  LOT_LENGTH,
  mostOfLot,
  reconciled,
  withLotRefused,
  type CountedGoods,
  type CountedLot,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, DateField, NumberField, Row, Stepper, TextField} from '../../components';
import {useDateWarning} from './useDateWarning';

const noLot: CountedLot = {lot: '', bestBefore: null, qty: null, qtyRefused: 0};

type Props = {line: CountedGoods; onChange(change: Partial<CountedGoods>): void};

/** A line's lots. Once there are several, each has its own quantity and its own refused goods. */
export function LotFields({line, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const warningOf = useDateWarning();
  const lots = line.lots.length > 0 ? line.lots : [noLot];
  const shown = reconciled({...line, lots});
  const [hasTypedShare, setTypedShare] = useState(false);
  const mayAdd =
    lots.length < limits.lotsPerLine && lots.every(each => each.lot || each.bestBefore);

  function change(index: number, fields: Partial<CountedLot>): void {
    onChange({lots: lots.map((lot, at) => (at === index ? {...lot, ...fields} : lot))});
  }

  function renderMarkings({lot, bestBefore}: CountedLot, index: number): ReactElement {
    return (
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
          error={warningOf(bestBefore)}
        />
      </Row>
    );
  }

  function renderLot(lot: CountedLot, index: number): ReactElement {
    return (
      <Card key={index}>
        {renderMarkings(lot, index)}
        <Row even align="flex-end">
          <NumberField
            label={t('purchasing.unitsOfLot')}
            value={lot.qty}
            onChange={qty => {
              setTypedShare(true);
              change(index, {qty});
            }}
          />
          <Stepper
            label={t('purchasing.refusedOfLot')}
            value={lot.qtyRefused}
            max={mostOfLot(shown, lot)}
            onChange={qty => onChange(withLotRefused(line, index, qty))}
          />
        </Row>
      </Card>
    );
  }

  const isOneWholeLot =
    lots.length === 1 && shown.lots.every(lot => mostOfLot(shown, lot) === line.qty);
  return (
    <>
      {shown.lots.map(isOneWholeLot && !hasTypedShare ? renderMarkings : renderLot)}
      {mayAdd && (
        <Button
          compact
          variant="plain"
          icon="plus"
          label={t('purchasing.addLot')}
          onPress={() => onChange({lots: [...lots, noLot]})}
        />
      )}
    </>
  );
}
