import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle} from '../../components';
import {useTodaysRoute} from '../../hooks/useTodaysRoute';
import {OpenVisitNotice} from '../customers/OpenVisitNotice';
import {RouteTotals} from '../customers/RouteTotals';
import {StopCard} from '../customers/StopCard';
import {HeldCash} from './HeldCash';
import {Rejections} from './Rejections';
import {StoreTiles} from './StoreTiles';
import {UnsentNotice} from './UnsentNotice';

export function RepHome(): ReactElement {
  const {t} = useTranslation();
  const {stops, totals} = useTodaysRoute();
  const next = stops.find(stop => stop.status === 'next');
  return (
    <>
      <RouteTotals totals={totals} />
      <HeldCash />
      <UnsentNotice />
      <Rejections />
      <OpenVisitNotice />
      {next && (
        <>
          <SectionTitle title={t('home.nextStop')} />
          <StopCard stop={next} />
        </>
      )}
      <StoreTiles />
    </>
  );
}
