import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useDevice} from '../../context/DeviceContext';

/** Says why this phone found no position, and leads to its settings when access is off. */
export function NoLocationNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const [hasAccess, setHasAccess] = useState<boolean | null>(null);

  useEffect(() => {
    void permissions.check('location').then(status => setHasAccess(status === 'granted'));
  }, [permissions]);

  if (hasAccess === null) return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off"
      title={t('customers.locationUnknown')}
      detail={t(hasAccess ? 'customers.noFix' : 'customers.locationDenied')}
      onPress={hasAccess ? undefined : permissions.openSettings}
    />
  );
}
