import {mayCountCashOf, type CashHandInPayload} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figures, MoneyField, Notice, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useByName, useRole, useRow, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {useBag, useOpenBags} from './useBags';
import {useDifference} from './useDifference';

export function CashHandInForm({initial}: {initial?: Partial<CashHandInPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const form = useCommandForm('cashHandIn', initial, ({id}) => go.instead('CashHandIn', {id}));
  const holder = useField(form.control, 'holderId');
  const counted = useField(form.control, 'amountCents');

  const me = {id: useWorkspace().userId, role: useRole()};
  const holding = useOpenBags().map(bag => bag.id);
  const people = useByName('members').filter(
    ({id, active}) => (active || holding.includes(id)) && mayCountCashOf(id, me),
  );
  const {heldCents} = useBag(holder.value);
  // A hand-in that is entered again is held against the bag as it was then.
  const original = useRow('cashHandIns', initial?.replacesId);
  const expectedCents =
    original && original.holderId === holder.value ? original.expectedCents : heldCents;
  const shortCents = expectedCents - (counted.value ?? 0);
  const {label, tone} = useDifference()(shortCents);
  const advice = t(shortCents > 0 ? 'cash.shortText' : 'cash.overText');

  return (
    <FormPage title={t('cash.count')} form={form} saveLabel={t('cash.confirm')}>
      <NamedChoice
        label={t('cash.handedInBy')}
        icon="account"
        rows={people}
        emptyText={t('cash.nobodyElse')}
        {...holder}
      />
      {!!holder.value && (
        <Figures
          figures={[{label: t('cash.expected'), value: money(expectedCents), tone: 'accent'}]}
        />
      )}
      <MoneyField label={t('cash.counted')} {...counted} />
      {!!holder.value && typeof counted.value === 'number' && (
        <Notice tone={tone} title={label} detail={shortCents === 0 ? null : advice} />
      )}
      <TextField multiline label={t('cash.note')} {...useField(form.control, 'note')} />
    </FormPage>
  );
}
