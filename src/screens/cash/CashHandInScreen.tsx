import {stands, type CashHandIn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue, Page} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useShareNote} from '../../hooks/useShareNote';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {PostedHead} from '../shared/PostedHead';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ShareFooter} from '../shared/ShareFooter';
import {useVoiding} from '../shared/useVoiding';
import {VoidHead} from '../shared/VoidHead';
import {WithRecord} from '../shared/WithRecord';
import {useHandInBadge} from './useHandInBadge';

function HandInPage({handIn}: {handIn: CashHandIn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const shareNote = useShareNote();
  const {id, kind, holderId, amountCents, expectedCents, note} = handIn;
  const holder = useName('members', holderId);
  const badge = useHandInBadge(handIn);
  const voiding = useVoiding('cashHandInVoid', handIn, {cashHandInId: id});
  const title = t(`cash.kinds.${kind}.title`);
  const facts = [
    {label: t(`cash.kinds.${kind}.expected`), value: money(expectedCents)},
    {label: t(`cash.${kind}`), value: money(amountCents)},
    {label: t(`cash.kinds.${kind}.by`), value: useName('members', handIn.createdBy)},
    ...(note ? [{label: t('cash.note'), value: note}] : []),
  ];

  function share(): Promise<void> {
    return shareNote(title, handIn, [
      [!stands(handIn) && `${t('money.void')}: ${handIn.voidReason}`],
      [holder, ...facts.map(({label, value}) => `${label}: ${value}`)],
    ]);
  }

  function enterAgain(): void {
    go.instead('CashHandInForm', {initial: {holderId, amountCents, note, replacesId: id}});
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={title}
          subtitle={[handIn.number, holder].filter(Boolean).join(' · ')}
          menu={[voiding.action]}
        />
      }
      footer={<ShareFooter onShare={share} />}>
      {stands(handIn) && <PostedHead document={handIn} place={holder} badge={badge} />}
      <VoidHead
        document={handIn}
        onOpen={next => go.instead('CashHandIn', {id: next})}
        onEnterAgain={kind === 'counted' ? enterAgain : undefined}
      />
      <Card>
        {facts.map(fact => (
          <KeyValue key={fact.label} {...fact} />
        ))}
      </Card>
      {voiding.sheet}
    </Page>
  );
}

export function CashHandInScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="cashHandIns" id={id}>
      {handIn => <HandInPage handIn={handIn} />}
    </WithRecord>
  );
}
