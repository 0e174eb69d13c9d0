import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {useSend} from '../../../hooks/useSend';
import {PhotoSheet} from '../../shared/photos/PhotoSheet';
import {useNotTaken} from './useNotTaken';

type Props = {deliveryId: string; onClose(): void};

export function PhotoSignOffSheet({deliveryId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const {draft, notTaken} = useNotTaken(deliveryId);
  return (
    <PhotoSheet
      title={t('deliveries.photoSignOff')}
      hint={t('deliveries.photo.hint')}
      confirmLabel={t('deliveries.photo.confirm')}
      onTaken={photoId =>
        send('deliveryPhoto', {id: newId(), deliveryId, photoId, notTaken}, {draft})
      }
      onClose={onClose}
    />
  );
}
