import type {Position} from '@draybook/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Footer, Page, ResultHead, Spinner} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useForgottenVisit, useOpenVisit} from '../../hooks/useOpenVisit';
import {useSend} from '../../hooks/useSend';
import {useName, useWorkspace} from '../../hooks/workspace';
import {ScreenHeader} from '../shared/ScreenHeader';
import {useCheckOut} from './useCheckOut';
import {useLocate} from './useLocate';
import {VisitScreen} from './VisitScreen';

type LocatingProps = {store: string; onSettled(position: Position | null): Promise<void>};

/** Settles once: with the fix, or without it if the user won't wait. Going back calls it off. */
function Locating({store, onSettled}: LocatingProps): ReactElement {
  const {t} = useTranslation();
  const locate = useLocate();
  const waiting = useRef<LocatingProps['onSettled'] | null>(onSettled);

  async function settle(position: Position | null): Promise<void> {
    const report = waiting.current;
    waiting.current = null;
    await report?.(position);
  }

  useEffect(() => {
    let isShown = true;
    void locate().then(async position => {
      if (isShown) await settle(position);
    });
    return (): void => {
      isShown = false;
    };
  }, [locate]);

  return (
    <Page
      header={<ScreenHeader title={t('customers.visit')} subtitle={store} />}
      footer={
        <Footer>
          <Button variant="soft" label={t('customers.skipLocation')} onPress={() => settle(null)} />
        </Footer>
      }>
      <ResultHead
        icon="crosshairs-gps"
        tone="accent"
        title={t('customers.locating')}
        detail={t('customers.locatingText')}
      />
      <Spinner />
    </Page>
  );
}

/** Turns into the visit in place, so that a quick fix makes no second slide. */
export function CheckInScreen({customerId}: {customerId: string}): ReactElement {
  const go = useGo();
  const send = useSend();
  const {pings} = useWorkspace();
  const store = useName('customers', customerId);
  const forgotten = useForgottenVisit();
  const checkOut = useCheckOut();
  const [visitId, setVisitId] = useState(useOpenVisit()?.id);

  async function checkIn(position: Position | null): Promise<void> {
    if (forgotten && !(await checkOut(forgotten.id))) return go.back();
    const id = newId();
    const place = {checkInLat: position?.lat ?? null, checkInLng: position?.lng ?? null};
    if (position) await pings.add(position);
    if (await send('visit', {id, customerId, ...place})) setVisitId(id);
    else go.back();
  }

  return visitId ? <VisitScreen id={visitId} /> : <Locating store={store} onSettled={checkIn} />;
}
