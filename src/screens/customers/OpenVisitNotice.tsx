import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useOpenVisit} from '../../hooks/useTodaysRoute';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** The way back to this person's open visit, if they have one. */
export function OpenVisitNotice(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const visit = useOpenVisit();
  const name = useName('customers', visit?.customerId);
  if (!visit) return null;
  return (
    <Notice
      icon="map-marker-check"
      title={t('customers.visiting', {name})}
      detail={t('customers.checkedInAt', {time: format.dateTime(visit.checkInAt)})}
      onPress={() => go.to('Visit', {id: visit.id})}
    />
  );
}
