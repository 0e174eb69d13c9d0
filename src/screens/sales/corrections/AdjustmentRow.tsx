import {sumOf, type Adjustment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {DocumentRow} from '../DocumentRow';
import {Amount} from '../money/Amount';
import {useWhoAndWhy} from '../useWhoAndWhy';

export function AdjustmentRow({adjustment}: {adjustment: Adjustment}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, amountCents, packaging, createdBy, reason} = adjustment;
  const money = (
    <Amount
      cents={Math.abs(amountCents)}
      tone={amountCents > 0 ? 'warning' : 'good'}
      label={t(amountCents > 0 ? 'corrections.owes.more' : 'corrections.owes.less')}
    />
  );
  const pieces = t('returns.packaging.count', {count: sumOf(packaging, ({qty}) => Math.abs(qty))});
  return (
    <DocumentRow
      isAtStore
      document={adjustment}
      kind={t('corrections.adjustment')}
      note={useWhoAndWhy(createdBy, reason)}
      icon="plus-minus-variant"
      trailing={amountCents === 0 ? pieces : money}
      onPress={() => go.to('Adjustment', {id})}
    />
  );
}
