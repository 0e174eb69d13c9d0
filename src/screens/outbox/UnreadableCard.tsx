import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Card, ListRow, Text} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import type {Unreadable} from '../../features/unreadableSlice';
import {useShowProblem} from '../../hooks/useSend';
import {useWorkspace} from '../../hooks/workspace';
import {DiscardSheet} from '../shared/unsent/DiscardSheet';

export function UnreadableCard({item}: {item: Unreadable}): ReactElement {
  const {t} = useTranslation();
  const toast = useShowProblem();
  const {share} = useDevice();
  const {outbox, errors} = useWorkspace();
  const [isDiscarding, setDiscarding] = useState(false);
  const failed = (error: unknown): void => toast(errors.problemOf('saving', error));

  async function discard(): Promise<void> {
    setDiscarding(false);
    await outbox.discardUnreadable(item).catch(failed);
  }

  return (
    <Card tone="bad">
      <ListRow icon="file-alert-outline" tone="bad" title={t('sync.unreadable', {count: 1})} />
      <Text variant="detail">{t('sync.unreadableText')}</Text>
      <ButtonRow>
        <Button
          compact
          variant="soft"
          label={t('kit.discard')}
          onPress={() => setDiscarding(true)}
        />
        <Button
          compact
          label={t('sync.shareUnreadable')}
          onPress={() => share.file('draybook-item.txt', 'text/plain', item.text).catch(failed)}
        />
      </ButtonRow>
      {isDiscarding && (
        <DiscardSheet count={1} onConfirm={discard} onClose={() => setDiscarding(false)} />
      )}
    </Card>
  );
}
