import {DELIVERY_NOTE_LENGTH} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Row, TextField} from '../../components';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {Photo} from '../shared/photos/Photo';
import {PhotoButton} from '../shared/photos/PhotoButton';
import type {ArrivalDraft} from './arrivalDraft';

type Props = {
  draft: Draft<ArrivalDraft>;
  /** Stands under the note's number. */ children: ReactNode;
};

export function DeliveryNoteFields({draft, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {deliveryNote, photoId} = useDraftValue(draft, value => value);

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
      {children}
      {photoId && <Photo id={photoId} label={t('purchasing.notePhoto')} />}
    </>
  );
}
