import type {ManagerNotice} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Card, Divider, ListRow, Row, Text} from '../../components';
import {useSend} from '../../hooks/useSend';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useMatterText} from './useMatterText';
import {useOpenNotice} from './useOpenNotice';

type Props = {
  notice: ManagerNotice;
  /** The store's or the warehouse's name. */
  subject: string;
};

export function NoticeCard({notice, subject}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const send = useSend();
  const {id, matter, createdAt, createdBy, seenBy} = notice;
  const figures = useMatterText(matter);
  const maker = useName('members', createdBy);
  const viewer = useName('members', seenBy);
  const amount = 'amountCents' in matter && format.money(matter.amountCents);

  return (
    <Card>
      <ListRow
        icon={seenBy ? 'bell-check' : 'bell-ring'}
        tone={seenBy ? 'quiet' : 'warning'}
        title={t(`notices.kinds.${matter.kind}`)}
        detail={[subject, amount].filter(Boolean).join(' · ')}
        onPress={useOpenNotice(notice)}
      />
      {!!figures && <Text>{figures}</Text>}
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="detail">{`${maker}\n${format.dateTime(createdAt)}`}</Text>
        {seenBy ? (
          <Text variant="detail">{t('notices.seenBy', {name: viewer})}</Text>
        ) : (
          <Button
            key={id}
            compact
            variant="soft"
            label={t('notices.markSeen')}
            onPress={() => send('noticesSeen', {id: newId(), noticeIds: [id]})}
          />
        )}
      </Row>
    </Card>
  );
}
