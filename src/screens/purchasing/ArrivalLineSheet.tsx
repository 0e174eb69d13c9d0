import {limits, refusedReasons} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Row, Select, Stepper} from '../../components';
import {lineOf, withLine, type CountedLine} from '../../features/count';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {CountLineSheet} from '../shared/counting/CountLineSheet';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import type {ArrivalDraft} from './arrivalDraft';
import {LotFields} from './LotFields';

type Props = {draft: Draft<ArrivalDraft>; line: ExpectedLine; onClose(): void};

export function ArrivalLineSheet({draft, line, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {productId, qtyExpected, qtyEarlier = 0} = line;
  const {qty, qtyRefused, refusedReason, lots} = useDraftValue(draft, count =>
    lineOf(count, productId),
  );
  const left = qtyExpected - qty;

  function change(fields: Partial<CountedLine>): void {
    draft.update(count => withLine(count, productId, fields));
  }

  function outcome(): string {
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
          max={limits.qty}
          onChange={next => change({qtyRefused: next, refusedReason: refusedReason ?? 'broken'})}
        />
        <Select
          label={t('kit.reason')}
          options={refusedReasons.map(value => ({value, label: t(`purchasing.reasons.${value}`)}))}
          value={refusedReason}
          onChange={reason => change({refusedReason: reason})}
        />
      </Row>
      <LotFields value={lots} onChange={next => change({lots: next})} />
      <Notice
        tone={left < 0 ? 'warning' : 'accent'}
        title={t('purchasing.intoStock', {count: qty})}
        detail={outcome()}
      />
    </CountLineSheet>
  );
}
