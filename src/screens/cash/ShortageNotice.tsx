import type {CashBag} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Notice, ReasonSheet} from '../../components';
import {useSend} from '../../hooks/useSend';
import {useMay} from '../../hooks/workspace';
import {useDifference} from './useDifference';

/** What the last hand-in left open, and the manager's way to close it. */
export function ShortageNotice({
  bag: {id: holderId, shortCents},
}: {
  bag: CashBag;
}): ReactElement | null {
  const {t} = useTranslation();
  const send = useSend();
  const mayWriteOff = useMay('cashWriteOff');
  const [isAsking, setAsking] = useState(false);
  const {label, tone} = useDifference()(shortCents);
  if (shortCents === 0) return null;

  async function writeOff(reason: string): Promise<void> {
    if (await send('cashWriteOff', {id: newId(), holderId, amountCents: shortCents, reason}))
      setAsking(false);
  }

  return (
    <>
      <Notice
        tone={tone}
        title={label}
        detail={t(shortCents > 0 ? 'cash.shortText' : 'cash.overText')}>
        {mayWriteOff && (
          <Button
            compact
            variant="soft"
            label={t('cash.writeOff')}
            onPress={() => setAsking(true)}
          />
        )}
      </Notice>
      {isAsking && (
        <ReasonSheet
          danger
          title={label}
          text={t('cash.writeOffText')}
          confirmLabel={t('cash.writeOff')}
          onConfirm={writeOff}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
