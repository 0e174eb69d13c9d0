import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useMay} from '../../hooks/workspace';
import {BagRow} from '../cash/BagRow';
import {useOpenBags} from '../cash/useBags';

const FULLEST_SHOWN = 3;

/** A rep's own cash or, for those who count it, every difference and the fullest bags. */
export function HeldCash(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const countsCash = useMay('cashHandIn');
  const bags = useOpenBags().filter((bag, place) => bag.shortCents !== 0 || place < FULLEST_SHOWN);
  if (bags.length === 0) return null;
  return (
    <>
      {countsCash && (
        <SectionTitle
          title={t('cash.toHandIn')}
          action={{label: t('cash.seeAll'), onPress: () => go.toList('Cash')}}
        />
      )}
      <RowGroup>
        {bags.map(bag => (
          <BagRow key={bag.id} bag={bag} />
        ))}
      </RowGroup>
    </>
  );
}
