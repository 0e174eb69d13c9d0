import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useOpenMaps} from '../../../hooks/useOpenMaps';
import {useFormat} from '../../../i18n/FormatContext';
import {useLastSeenQuery} from '../../../services/deliveryApi';

const ASK_EVERY_MS = 60_000;

export function LastSeenRow({deliveryId}: {deliveryId: string}): ReactElement {
  const {t} = useTranslation();
  const openMaps = useOpenMaps();
  const format = useFormat();
  const {currentData: seen, isError} = useLastSeenQuery(deliveryId, {
    pollingInterval: ASK_EVERY_MS,
  });

  function distanceOf(metres: number | null): string {
    if (metres === null) return t('deliveries.location.storeUnknown');
    return metres < 1_000
      ? t('deliveries.location.metres', {metres})
      : t('deliveries.location.kilometres', {kilometres: Math.round(metres / 100) / 10});
  }

  function whyUnseen(): string {
    if (seen) return t('deliveries.location.noPing');
    return t(isError ? 'deliveries.connectionNeeded' : 'kit.loading');
  }

  const position = seen?.position;
  return seen?.at && position ? (
    <ListRow
      icon="map-marker"
      tone="good"
      title={t('deliveries.location.lastSeen', {ago: format.ago(seen.at)})}
      detail={distanceOf(seen.metresFromStore)}
      onPress={() => openMaps({name: t('deliveries.location.ofDriver'), ...position})}
    />
  ) : (
    <ListRow
      icon="map-marker"
      tone="quiet"
      title={t('deliveries.location.ofDriver')}
      detail={whyUnseen()}
    />
  );
}
