import type {Entity} from '@draybook/domain';
import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, ButtonRow, Card, ListRow, Notice, Text} from '../../../components';
import {selectBooks} from '../../../features/books';
import {selectSetAside} from '../../../features/outboxSelectors';
import type {OutboxItem} from '../../../features/outboxSlice';
import {selectProblemsNow} from '../../../features/problemsNow';
import {useGo} from '../../../hooks/useGo';
import {useProblemText} from '../../../hooks/useProblemText';
import {useShowProblem} from '../../../hooks/useSend';
import {useAppSelector, useMay, useWorkspace} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {DiscardSheet} from './DiscardSheet';
import type {WayOut} from './ItemWording';
import {itemWordings} from './itemWordings';

type Props<Name extends Entity> = {
  item: OutboxItem<Name>;
  /** The card stands in for a refused record's screen, which then gives way to the form. */
  isWholeScreen?: boolean;
};

function isFinal<Name extends Entity>({entity, payload}: OutboxItem<Name>): boolean {
  return itemWordings[entity].isFinal?.(payload) ?? false;
}

function hasLeft({payload}: OutboxItem): boolean {
  return 'handedOver' in payload && !!payload.handedOver;
}

function WaysOut({ways}: {ways: WayOut[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {ways.map(({label, hint, onPress}) => (
        <Fragment key={label}>
          {hint && <Text variant="detail">{t(hint)}</Text>}
          <Button compact label={t(label)} onPress={onPress} />
        </Fragment>
      ))}
    </>
  );
}

function FinalNote({ways}: {ways: WayOut[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Text variant="detail">
        {t(ways.length > 0 ? 'money.finalClearWay' : 'money.finalAskManager')}
      </Text>
      <WaysOut ways={ways} />
    </>
  );
}

export function OutboxCard<Name extends Entity>({item, isWholeScreen}: Props<Name>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const textOf = useProblemText();
  const toast = useShowProblem();
  const {outbox, sync} = useWorkspace();
  const [isDiscarding, setDiscarding] = useState(false);
  const {payload, lastError} = item;
  const {icon, title, subjectOf, centsOf, fix, waysOut} = itemWordings[item.entity];
  const subject = useAppSelector(state => subjectOf(payload, selectBooks(state)));
  const isHeld = useAppSelector(state => !lastError && selectSetAside(state).includes(item));
  const problem = useAppSelector(state => selectProblemsNow(state).get(item.id));
  const maySend = useMay(item.entity);
  const mayChange = !isFinal(item);
  const shortAt = hasLeft(item) && problem?.code === 'stockShort' && problem.lines[0]?.warehouseId;
  const followers = outbox.withItsDependents(item).slice(1);
  const mustStay = isFinal(item) || followers.some(each => isFinal(each) || hasLeft(each));
  const mayDiscard = item.wasLost || !mustStay;
  const notSaved = (): void => toast({code: 'notSaved'});

  async function discard(): Promise<void> {
    setDiscarding(false);
    if (isWholeScreen) go.back();
    await outbox.discard(item).catch(notSaved);
  }

  return (
    <Card tone={problem ? 'bad' : undefined}>
      <ListRow
        icon={icon}
        tone={problem ? 'bad' : 'accent'}
        title={centsOf ? `${t(title)} · ${format.money(centsOf(payload))}` : t(title)}
        detail={[subject, format.dateTime(item.actor.at)].filter(Boolean).join(' · ')}
        trailing={
          !lastError && (
            <Badge
              tone={isHeld ? 'warning' : 'quiet'}
              label={t(isHeld ? 'sync.held' : 'sync.queued')}
            />
          )
        }
      />
      {isHeld && <Text variant="detail">{t('sync.heldText')}</Text>}
      {lastError && (
        <>
          {item.wasLost && <Text variant="detail">{t('sync.wasLost')}</Text>}
          {problem ? (
            <Notice tone="bad" {...textOf(problem)} />
          ) : (
            <Notice tone="good" title={t('sync.wayIsClear', {context: lastError.code as string})} />
          )}
          {problem && !mayChange && <FinalNote ways={waysOut?.(payload, problem, go) ?? []} />}
          {shortAt && mayChange && (
            <WaysOut
              ways={[
                {
                  label: 'sync.countThere',
                  hint: 'sync.countThereHint',
                  onPress: () => go.to('StockCounting', {warehouseId: shortAt}),
                },
              ]}
            />
          )}
          {fix && mayChange && maySend && (
            <Button
              compact
              variant={problem ? 'primary' : 'soft'}
              label={t('sync.fix')}
              onPress={() => fix(payload, isWholeScreen ? {...go, to: go.instead} : go)}
            />
          )}
          <ButtonRow>
            {mayDiscard && (
              <Button
                compact
                variant="soft"
                label={t('kit.discard')}
                onPress={() => setDiscarding(true)}
              />
            )}
            <Button
              compact
              variant={problem ? 'soft' : 'primary'}
              label={t('sync.sendAgain')}
              onPress={() => outbox.sendAgain(item).then(() => void sync.now(), notSaved)}
            />
          </ButtonRow>
        </>
      )}
      {isDiscarding && (
        <DiscardSheet
          count={1 + followers.length}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
