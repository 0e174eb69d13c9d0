import type {Document} from '@draybook/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, ResultHead} from '../../components';
import {useFormat} from '../../i18n/FormatContext';

type Props = Pick<ComponentProps<typeof ResultHead>, 'badge'> & {document: Document; place: string};

/** The top of a posted document: its number or, until it has one, that it waits to be sent. */
export function PostedHead({document: {number, createdAt}, place, badge}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <ResultHead
        title={number ? t('sync.posted', {number}) : t('sync.savedOnPhone')}
        detail={`${place} · ${format.dateTime(createdAt)}`}
        badge={badge}
      />
      {!number && (
        <Notice
          icon="cloud-upload"
          title={t('sync.waitingToSend')}
          detail={t('sync.numberComes')}
        />
      )}
    </>
  );
}
