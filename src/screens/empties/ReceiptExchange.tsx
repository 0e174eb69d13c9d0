import type {Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {TypeLines} from './TypeLines';

export function ReceiptExchange({receipt}: {receipt: Receipt}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const members = useTable('members');
  return (
    <>
      <TypeLines title={t('empties.cameIn')} counts={receipt.packaging} />
      <TypeLines title={t('empties.handedBack')} counts={receipt.handedBack} />
      <RowGroup>
        {receipt.packagingCorrections.map(({at, userId, reason}) => (
          <ListRow
            key={at}
            icon="pencil"
            tone="warning"
            title={t('empties.corrected')}
            detail={[reason, members[userId]?.name, format.dateTime(at)].join(' · ')}
          />
        ))}
      </RowGroup>
    </>
  );
}
