import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {selectSyncBlock} from '../../features/connectionSlice';
import {selectSetAside, selectUnreadable, selectUnsent} from '../../features/outboxSelectors';
import {useAppSelector, useWorkspace} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {OutboxCard} from '../shared/unsent/OutboxCard';
import {SyncBlockNotice} from '../shared/unsent/SyncBlockNotice';
import {UnreadableCard} from './UnreadableCard';

const selectShown = createSelector(
  [selectUnreadable, selectSetAside, selectUnsent],
  (unreadable, setAside, unsent) => [...unreadable, ...setAside, ...unsent],
);

function WaitingPhotos(): ReactElement {
  const {t} = useTranslation();
  const {photos} = useWorkspace();
  const own = Object.values(useAppSelector(state => state.photos));
  const waiting = own.filter(photo => !photo.isUploaded && !photo.lastError);
  const failed = own.filter(photo => photo.lastError);
  return (
    <>
      {waiting.length > 0 && (
        <Notice
          icon="image-outline"
          title={t('sync.photos', {count: waiting.length})}
          detail={t('sync.photosText')}
        />
      )}
      {failed.length > 0 && (
        <Notice
          tone="bad"
          title={t('sync.photosFailed', {count: failed.length})}
          detail={t('sync.photosFailedText')}>
          <Button
            compact
            variant="soft"
            label={t('kit.discard')}
            onPress={() => Promise.allSettled(failed.map(photo => photos.remove(photo.id)))}
          />
        </Notice>
      )}
    </>
  );
}

export function OutboxScreen(): ReactElement {
  const {t} = useTranslation();
  const hasNotices = useAppSelector(
    state =>
      !!selectSyncBlock(state) || Object.values(state.photos).some(photo => !photo.isUploaded),
  );
  return (
    <ListPage
      header={<ListHeader title={t('sync.waitingToSend')} />}
      above={
        hasNotices && (
          <>
            <SyncBlockNotice />
            <WaitingPhotos />
          </>
        )
      }
      data={useAppSelector(selectShown)}
      renderItem={item =>
        'entity' in item ? (
          <OutboxCard key={item.id} item={item} />
        ) : (
          <UnreadableCard key={item.id} item={item} />
        )
      }
      empty={{icon: 'cloud-check', title: t('sync.allSent'), text: t('sync.allSentText')}}
    />
  );
}
