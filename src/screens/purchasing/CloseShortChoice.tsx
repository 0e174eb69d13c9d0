import {coversShortage, shortageOf, shortagesOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RadioGroup} from '../../components';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import type {ArrivalDraft, ReviewLine} from './arrivalDraft';

type Props = {draft: Draft<ArrivalDraft>; lines: ReviewLine[]};

/** Closing holds only for the shortage that was in sight when it was chosen. */
export function CloseShortChoice({draft, lines}: Props): ReactElement | null {
  const {t} = useTranslation();
  const closes = useDraftValue(draft, count => coversShortage(count.confirmedShort, lines));
  const stillDue = lines.map(line => ({productId: line.productId, qty: shortageOf(line)}));
  const {title: goods} = useGoodsSummary(stillDue);
  if (stillDue.every(line => line.qty === 0)) return null;
  return (
    <RadioGroup
      options={[
        {
          value: 'keep',
          title: t('purchasing.keepOpen'),
          detail: t('purchasing.stillToCome', {goods}),
        },
        {value: 'close', title: t('purchasing.closeShort'), detail: t('purchasing.closeShortText')},
      ]}
      value={closes ? 'close' : 'keep'}
      onChange={choice =>
        draft.update(before => ({
          ...before,
          confirmedShort: choice === 'close' ? shortagesOf(lines) : [],
        }))
      }
    />
  );
}
