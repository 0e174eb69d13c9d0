import {hasSameNote, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, Notice} from '../../components';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {ArrivalDraft} from './arrivalDraft';

type Props = {draft: Draft<ArrivalDraft>; earlier: Receipt};

/** Asks whether a delivery that looks like an earlier one really is another. */
export function RepeatNotice({draft, earlier}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const count = useDraftValue(draft, whole => whole);
  const number = earlier.number ?? t('purchasing.unsentReceipt');
  return (
    <Notice
      tone="warning"
      title={t(hasSameNote(count, earlier) ? 'purchasing.noteUsed' : 'purchasing.palletPosted', {
        number,
      })}
      detail={t('purchasing.noteUsedText', {
        name: useName('members', earlier.createdBy),
        when: format.dateTime(earlier.createdAt),
      })}>
      <Checkbox
        tone="warning"
        label={t('purchasing.anotherDelivery')}
        value={count.confirmedRepeatOf === earlier.id}
        onChange={isTicked =>
          draft.update(before => ({...before, confirmedRepeatOf: isTicked ? earlier.id : null}))
        }
      />
    </Notice>
  );
}
