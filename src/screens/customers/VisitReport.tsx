import {metresFromStore, type Visit} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue, ListRow, Page, RowGroup, SectionTitle, Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useIsForgotten} from '../../hooks/useOpenVisit';
import {useName, useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {Photo} from '../shared/photos/Photo';
import {ScreenHeader} from '../shared/ScreenHeader';
import {PlaceRow} from './PlaceRow';
import {VisitWork} from './VisitWork';

/** A visit that has ended, or someone else's. */
export function VisitReport({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {customerId, checkInAt, checkOutAt, note, photoId} = visit;
  const customer = useRow('customers', customerId);
  const store = customer?.name ?? '';
  const metres = customer ? metresFromStore(visit, customer) : null;
  const visitor = useName('members', visit.userId);
  const isForgotten = useIsForgotten(visit);

  function ending(): {value: string; tone?: 'warning' | 'accent'} {
    if (isForgotten) return {value: t('customers.noCheckOut'), tone: 'warning'};
    if (!checkOutAt) return {value: t('customers.stillThere'), tone: 'accent'};
    return {value: format.dateTime(checkOutAt)};
  }

  return (
    <Page header={<ScreenHeader title={t('customers.visit')} subtitle={store} />}>
      <RowGroup>
        <ListRow
          icon="store"
          title={store}
          detail={t('customers.visitedBy', {name: visitor})}
          onPress={() => go.to('Customer', {id: customerId})}
        />
        <PlaceRow
          place={{name: t('customers.checkIn'), lat: visit.checkInLat, lng: visit.checkInLng}}
        />
      </RowGroup>
      <Card>
        <KeyValue label={t('customers.checkIn')} value={format.dateTime(checkInAt)} />
        <KeyValue label={t('customers.checkOut')} {...ending()} />
        {metres !== null && (
          <KeyValue label={t('customers.distance')} value={t('customers.metres', {metres})} />
        )}
      </Card>
      <VisitWork visit={visit} />
      {!!note && (
        <>
          <SectionTitle title={t('customers.notes')} />
          <Card>
            <Text selectable>{note}</Text>
          </Card>
        </>
      )}
      {photoId && <Photo id={photoId} label={t('customers.visitPhoto')} />}
    </Page>
  );
}
