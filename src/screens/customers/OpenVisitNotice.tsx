import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useForgottenVisit, useOpenVisit} from '../../hooks/useOpenVisit';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** The way back to this person's open visit, if they have one. */
export function OpenVisitNotice(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const forgotten = useForgottenVisit();
  const visit = useOpenVisit() ?? forgotten;
  const name = useName('customers', visit?.customerId);
  if (!visit) return null;
  return (
    <Notice
      icon="map-marker-check"
      tone={forgotten ? 'warning' : 'accent'}
      title={t(forgotten ? 'customers.forgotten' : 'customers.visiting', {name})}
      detail={t('customers.checkedInAt', {time: format.dateTime(visit.checkInAt)})}
      onPress={() => go.to('Visit', {id: visit.id})}
    />
  );
}
