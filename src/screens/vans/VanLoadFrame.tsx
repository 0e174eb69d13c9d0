import type {VanLoad} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../../components';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useName, useRole, useWorkspace} from '../../hooks/workspace';
import {ScreenHeader} from '../shared/ScreenHeader';
import {VanLoadCard} from './VanLoadCard';
import {WithdrawButton} from './WithdrawButton';

type Props = {load: VanLoad; footer: ReactNode; children: ReactNode};

export function VanLoadFrame({load, footer, children}: Props): ReactElement {
  const {t} = useTranslation();
  const van = useName('warehouses', load.vanId);
  const name = useName('members', load.createdBy);
  const isOwn = load.createdBy === useWorkspace().userId;
  const mayWithdraw = (useRole() === 'driver' || isOwn) && load.status === 'pending';
  return (
    <Page
      {...useSyncNow()}
      header={<ScreenHeader title={van} subtitle={t('vans.requestedBy', {name})} />}
      footer={footer}>
      <VanLoadCard isHead load={load} />
      {children}
      {mayWithdraw && <WithdrawButton vanLoadId={load.id} />}
    </Page>
  );
}
