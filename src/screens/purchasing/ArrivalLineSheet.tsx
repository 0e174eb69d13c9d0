import {reconciled, refusedReasons, takenOf, type CountedGoods} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Row, Select, Stepper} from '../../components';
import {lineOf, withLine} from '../../features/count';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {CountLineSheet} from '../shared/counting/CountLineSheet';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import type {ArrivalDraft} from './arrivalDraft';
import {LotFields} from './LotFields';
import {useDateWarning} from './useDateWarning';

type Props = {draft: Draft<ArrivalDraft>; line: ExpectedLine; onClose(): void};

export function ArrivalLineSheet({draft, line, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const warningOf = useDateWarning();
  const {productId, qtyExpected, qtyEarlier = 0} = line;
  const counted = useDraftValue(draft, count => lineOf(count, productId));
  const {qty, qtyRefused, refusedReason, lots} = reconciled(counted);
  const left = qtyExpected - takenOf(counted);

  function change(fields: Partial<CountedGoods>): void {
    const likelyReason = lots.some(lot => warningOf(lot.bestBefore)) ? 'expired' : 'broken';
    const reason =
      fields.refusedReason ?? refusedReason ?? (fields.qtyRefused ? likelyReason : null);
    draft.update(count => withLine(count, productId, {...fields, refusedReason: reason}));
  }

  function outcome(): string {
    if (qty === 0) return t('purchasing.countRefusedToo');
    if (left > 0) return t('purchasing.staysDue', {count: left});
    return left < 0 ? t('purchasing.beyondOrder', {count: -left}) : t('purchasing.nothingStaysDue');
  }

  return (
    <CountLineSheet
      draft={draft}
      line={line}
      detail={`${t('purchasing.dueCount', {count: qtyExpected})} · ${t('counting.earlier', {count: qtyEarlier})}`}
      onClose={onClose}>
      <Row even align="flex-end">
        <Stepper
          label={t('purchasing.refused')}
          value={qtyRefused}
          max={qty}
          onChange={next => change({qtyRefused: next})}
        />
        <Select
          label={t('kit.reason')}
          options={refusedReasons.map(value => ({value, label: t(`purchasing.reasons.${value}`)}))}
          value={refusedReason}
          onChange={reason => change({refusedReason: reason})}
        />
      </Row>
      <Notice
        tone={left < 0 ? 'warning' : 'accent'}
        title={t('purchasing.intoStock', {count: takenOf(counted)})}
        detail={outcome()}
      />
      <LotFields line={counted} onChange={change} />
    </CountLineSheet>
  );
}
