import {DELIVERY_NOTE_LENGTH, usedDeliveryNote, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Notice, Row, TextField} from '../../components';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {useHistory} from '../../hooks/useHistory';
import {useFormat} from '../../i18n/FormatContext';
import {Photo} from '../shared/photos/Photo';
import {PhotoButton} from '../shared/photos/PhotoButton';
import type {ArrivalDraft} from './arrivalDraft';

const noteOf = (receipt: Receipt): string => receipt.deliveryNote;

export function DeliveryNoteFields({
  draft,
  supplierId,
}: {
  draft: Draft<ArrivalDraft>;
  supplierId: string;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, deliveryNote, photoId} = useDraftValue(draft, value => value);
  const {rows} = useHistory('receipts', {
    where: {supplierId},
    search: {query: deliveryNote, textOf: noteOf},
  });
  const earlier = rows.find(
    receipt => receipt.id !== id && usedDeliveryNote(receipt, deliveryNote),
  );

  return (
    <>
      <Row align="flex-end">
        <Column grow>
          <TextField
            label={t('purchasing.deliveryNote')}
            icon="file-document-outline"
            value={deliveryNote}
            onChange={typed => draft.update(value => ({...value, deliveryNote: typed}))}
            maxLength={DELIVERY_NOTE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        <PhotoButton
          title={t('purchasing.deliveryNote')}
          value={photoId}
          onChange={taken => draft.update(value => ({...value, photoId: taken}))}
        />
      </Row>
      {earlier && (
        <Notice
          tone="warning"
          title={t('purchasing.noteUsed', {
            number: earlier.number ?? t('purchasing.unsentReceipt'),
          })}
          detail={t('purchasing.noteUsedText', {when: format.dateTime(earlier.createdAt)})}
        />
      )}
      {photoId && <Photo id={photoId} label={t('purchasing.notePhoto')} />}
    </>
  );
}
