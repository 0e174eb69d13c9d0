import {pings} from '@draybook/domain';
import {useState, useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, ListRow, Notice, RowGroup, Sheet, Text} from '../../../components';
import {usePermission} from '../../../hooks/usePermission';
import {useWorkspace} from '../../../hooks/workspace';

const points = [
  {name: 'when', icon: 'map-marker-radius'},
  {name: 'who', icon: 'shield-account'},
  {name: 'choice', icon: 'hand-back-right'},
] as const;

const figures = {minutes: pings.everyMs / 60_000, days: pings.keptDays};

/** Says why the app wants the driver's location before the phone asks for it. */
export function LocationAccess(): ReactElement | null {
  const {t} = useTranslation();
  const {tracker} = useWorkspace();
  const {status, allow} = usePermission('backgroundLocation', {explainsFirst: true});
  const [isExplaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);
  const isLocationOff = useSyncExternalStore(tracker.subscribe, () => tracker.isLocationOff);

  if (isLocationOff) {
    return (
      <Notice
        tone="warning"
        icon="map-marker-off"
        title={t('deliveries.location.off')}
        detail={t('deliveries.location.offText')}
        onPress={() => tracker.askAgain()}
      />
    );
  }
  if (status === null || status === 'granted') return null;

  return (
    <>
      <Notice
        icon="map-marker-radius"
        title={t('deliveries.location.share')}
        detail={t('deliveries.location.shareText')}
        onPress={() => setExplaining(true)}
      />
      {isExplaining && (
        <Sheet
          title={t('deliveries.location.share')}
          onClose={close}
          footer={
            <ButtonRow>
              <Button variant="soft" label={t('deliveries.location.notNow')} onPress={close} />
              <Button
                label={t(`deliveries.location.allow.${status}`)}
                onPress={() => allow().then(() => tracker.startIfAllowed())}
              />
            </ButtonRow>
          }>
          <RowGroup>
            {points.map(({name, icon}) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`deliveries.location.${name}`)}
                detail={t(`deliveries.location.${name}Text`, figures)}
              />
            ))}
          </RowGroup>
          <Text tone="quiet">{t(`deliveries.location.how.${status}`)}</Text>
        </Sheet>
      )}
    </>
  );
}
