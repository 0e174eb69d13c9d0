import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow} from '../../components';
import {useOpenMaps, type Place} from '../../hooks/useOpenMaps';

type StorePlace = Place & {driverNote?: string};

export function hasPlace({address, driverNote, lat}: StorePlace): boolean {
  return !!address || !!driverNote || lat !== null;
}

/** Where a store is, with its note for the driver and a way to the phone's maps. */
export function PlaceRow({place}: {place: StorePlace}): ReactElement {
  const {t} = useTranslation();
  const openMaps = useOpenMaps();
  const isKnown = !!place.address || place.lat !== null;
  return (
    <ListRow
      icon={isKnown ? 'map-marker' : 'map-marker-off'}
      tone="quiet"
      title={place.address || t(isKnown ? 'customers.locationSaved' : 'customers.locationUnknown')}
      detail={place.driverNote}
      trailing={
        isKnown && (
          <IconButton
            variant="soft"
            icon="directions"
            label={t('customers.openMaps')}
            onPress={() => openMaps(place)}
          />
        )
      }
    />
  );
}
