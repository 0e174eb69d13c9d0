import {lostInTransit, type Transfer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useName} from '../../hooks/workspace';
import {GoodsCard} from '../shared/goods/GoodsCard';

const tones = {sent: 'accent', received: 'good', cancelled: 'quiet'} as const;

type Props = {transfer: Transfer; onPress?(): void};

export function TransferCard({transfer, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const lost = lostInTransit(transfer);
  return (
    <GoodsCard
      {...transfer}
      icon="swap-horizontal"
      title={t('transfers.to', {name: useName('warehouses', transfer.toId)})}
      tone={lost > 0 ? 'bad' : tones[transfer.status]}
      standing={lost > 0 ? t('transfers.lost') : t(`transfers.statuses.${transfer.status}`)}
      onPress={onPress}
    />
  );
}
