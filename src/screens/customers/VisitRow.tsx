import type {Visit} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useIsForgotten} from '../../hooks/useOpenVisit';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {RowPlace} from '../sales/DocumentRow';

export function VisitRow({visit, isAtStore}: RowPlace & {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, checkInAt, checkOutAt} = visit;
  const store = useName('customers', visit.customerId);
  const isLocated = visit.checkInLat !== null;
  const details = [
    format.time(checkInAt),
    useName('members', visit.userId),
    visit.note && t('customers.hasNote'),
    visit.photoId && t('customers.hasPhoto'),
    !isLocated && t('customers.hasNoLocation'),
  ];
  const isForgotten = useIsForgotten(visit);

  function length(): ReactElement | string {
    if (isForgotten) return <Badge tone="warning" label={t('customers.noCheckOut')} />;
    if (!checkOutAt) return <Badge label={t('customers.statuses.open')} />;
    return format.duration(Date.parse(checkOutAt) - Date.parse(checkInAt));
  }

  return (
    <ListRow
      icon={isLocated ? 'map-marker-check' : 'map-marker-off'}
      tone={isLocated ? 'good' : 'warning'}
      title={isAtStore ? format.day(format.dayOf(checkInAt)) : store}
      detail={details.filter(Boolean).join(' · ')}
      trailing={length()}
      onPress={() => go.to('Visit', {id})}
    />
  );
}
