import type {EmptiesCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

type Props = {count: EmptiesCount; title?: string};

export function EmptiesCountRow({count, title}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  return (
    <ListRow
      icon="clipboard-list"
      tone="quiet"
      title={title ?? count.number ?? t('sync.waitingToSend')}
      detail={`${useName('members', count.createdBy)} · ${format.dateTime(count.createdAt)}`}
      onPress={() => go.to('EmptiesCount', {id: count.id})}
    />
  );
}
