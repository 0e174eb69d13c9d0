import type {VanLoad} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../../components';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useName} from '../../hooks/workspace';
import {ScreenHeader} from '../shared/ScreenHeader';
import {VanLoadCard} from './VanLoadCard';

type Props = {load: VanLoad; footer: ReactNode; children: ReactNode};

export function VanLoadFrame({load, footer, children}: Props): ReactElement {
  const {t} = useTranslation();
  const van = useName('warehouses', load.vanId);
  const name = useName('members', load.createdBy);
  return (
    <Page
      {...useSyncNow()}
      header={<ScreenHeader title={van} subtitle={t('vans.requestedBy', {name})} />}
      footer={footer}>
      <VanLoadCard isHead load={load} />
      {children}
    </Page>
  );
}
