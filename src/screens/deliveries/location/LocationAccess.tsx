import {pings} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Notice} from '../../../components';
import {useWorkspace} from '../../../features/hooks';
import {usePermission} from '../../shared/usePermission';

/** Says why the app wants the driver's location before the phone asks for it. */
export function LocationAccess(): ReactElement | null {
  const {t} = useTranslation();
  const {tracker} = useWorkspace();
  const {status, allow} = usePermission('backgroundLocation', {explainsFirst: true});
  const [isExplaining, setExplaining] = useState(false);
  if (status === null || status === 'granted') return null;

  const why = t('deliveries.location.why', {minutes: pings.everyMs / 60_000, days: pings.keptDays});
  return (
    <>
      <Notice
        icon="map-marker-radius"
        title={t('deliveries.location.share')}
        detail={t('deliveries.location.shareText')}
        onPress={() => setExplaining(true)}
      />
      {isExplaining && (
        <ConfirmSheet
          title={t('deliveries.location.share')}
          text={`${why}\n\n${t(`deliveries.location.how.${status}`)}`}
          confirmLabel={t(`deliveries.location.allow.${status}`)}
          cancelLabel={t('deliveries.location.notNow')}
          onConfirm={() => allow().then(() => tracker.startIfAllowed())}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
}
