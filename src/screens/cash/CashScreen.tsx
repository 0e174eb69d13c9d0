import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {BagRow} from './BagRow';
import {HandInRow} from './HandInRow';
import {useOpenBags} from './useBags';

/** Who holds cash, and what has been handed in. */
export function CashScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const bags = useOpenBags();
  const {rows, paging} = useHistory('cashHandIns');
  return (
    <ListPage
      header={<ListHeader title={t('cash.cash')} />}
      above={
        bags.length > 0 && (
          <>
            <SectionTitle title={t('cash.stillHeld')} />
            <RowGroup>
              {bags.map(bag => (
                <BagRow key={bag.id} bag={bag} />
              ))}
            </RowGroup>
            <SectionTitle title={t('cash.handedIn')} />
          </>
        )
      }
      data={rows}
      paging={paging}
      renderItem={handIn => (
        <RowGroup>
          <HandInRow handIn={handIn} />
        </RowGroup>
      )}
      empty={{icon: 'cash-check', title: t('cash.noHandIns'), text: t('cash.noHandInsText')}}
      create={{label: t('cash.count'), onPress: () => go.to('CashHandInForm', {})}}
    />
  );
}
