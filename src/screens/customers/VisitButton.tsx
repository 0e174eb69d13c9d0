import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useOpenVisit} from '../../hooks/useOpenVisit';

/** Checks in at a store or, since a person has one visit at a time, leads back to the open one. */
export function VisitButton({customerId}: {customerId: string}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const open = useOpenVisit();
  return (
    <Button
      grow
      icon="map-marker-check"
      label={t(open ? 'customers.backToVisit' : 'customers.startVisit')}
      onPress={() => (open ? go.to('Visit', {id: open.id}) : go.to('CheckIn', {customerId}))}
    />
  );
}
