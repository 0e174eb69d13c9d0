import {printedForm, withCases, type Pack, type Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AlertText,
  Button,
  ButtonRow,
  Column,
  IconButton,
  Row,
  Text,
  type Action,
} from '../../../components';
import type {Count, Stray} from '../../../features/count';
import {straysOf, withoutStrays, withStraysCounted} from '../../../features/countScans';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useName} from '../../../hooks/workspace';
import {makeStyles, space} from '../../../theme';
import {CasesSheet} from './CasesSheet';
import type {Dock} from './ExpectedLine';
import {MatchSheet} from './MatchSheet';
import type {CountScans} from './useCountScans';

type Props<Value> = {
  draft: Draft<Value>;
  scans: CountScans;
  mayAdd: boolean;
  /** The products that an unknown code can be matched to. */
  candidates(): Product[];
  dock?: Dock;
};

function StrayNotice<Value extends Count>(
  props: Props<Value> & {stray: Stray; alike: Stray[]},
): ReactElement {
  const {draft, scans, dock, stray, alike} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'match' | 'cases' | null>(null);
  const name = useName('products', stray.kind === 'known' ? stray.productId : null);
  const title = stray.kind === 'known' ? name : printedForm(stray.key);
  const otherOrder = stray.kind === 'known' ? dock?.otherOrderOf(stray.productId) : undefined;

  function settle(change: (count: Value) => Value): void {
    draft.update(change);
    scans.forgetMiss();
  }

  function match(pack: Pack): void {
    settle(count => ({...count, matches: [...count.matches, {key: stray.key, ...pack}]}));
    for (const each of alike) scans.count({...each, replaces: [each.id]});
  }

  function answers(): (Action | false | undefined)[] {
    if (stray.packs === null)
      return [{label: t('counting.enterCases'), onPress: () => setSheet('cases')}];
    const turnAway = dock && {
      label: t('counting.turnAway'),
      onPress: () => dock.turnAway(stray.key),
    };
    if (stray.kind === 'unknown')
      return [turnAway, {label: t('counting.match'), onPress: () => setSheet('match')}];
    const qtyExpected = scans.expectedOf(stray.productId);
    return [
      turnAway,
      props.mayAdd && {
        label: t('counting.addExtra'),
        onPress: () => settle(count => withStraysCounted(count, alike, stray, qtyExpected)),
      },
      otherOrder && {label: t('counting.countThere'), onPress: () => otherOrder.countThere(stray)},
    ];
  }

  function question(): string {
    if (stray.packs === null) return t('counting.howManyCases');
    if (otherOrder) return t('counting.dueOnOther', {order: otherOrder.name, count: alike.length});
    return t(`counting.stray.${stray.kind}`, {count: alike.length});
  }

  const offered = answers().filter(answer => !!answer);
  return (
    <Column gap={space.xs} style={styles.notice}>
      <Row gap={space.xs}>
        <Column grow gap={0}>
          <AlertText variant="strong" numberOfLines={2}>
            {title}
          </AlertText>
          <Text variant="detail">{question()}</Text>
        </Column>
        <IconButton
          icon="close"
          tone="quiet"
          label={t('counting.leaveOut')}
          onPress={() => settle(count => withoutStrays(count, alike))}
        />
      </Row>
      {offered.length > 0 && (
        <ButtonRow>
          {offered.map(answer => (
            <Button
              key={answer.label}
              compact
              variant={answer === offered.at(-1) ? 'primary' : 'plain'}
              label={answer.label}
              onPress={() => {
                scans.forgetMiss();
                return answer.onPress();
              }}
            />
          ))}
        </ButtonRow>
      )}
      {sheet === 'match' && (
        <MatchSheet
          barcode={title}
          products={props.candidates()}
          onMatch={match}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'cases' && (
        <CasesSheet
          name={title}
          onEnter={cases => scans.count({...withCases(stray, cases), replaces: [stray.id]})}
          onClose={() => setSheet(null)}
        />
      )}
    </Column>
  );
}

/** A label that lacks its count, or else the oldest scan that wasn't counted. It stays until answered. */
export function Strays<Value extends Count>(props: Props<Value>): ReactElement | null {
  const strays = useDraftValue(props.draft, count => count.strays);
  const stray = strays.find(each => each.packs === null) ?? strays[0];
  if (!stray) return null;
  const alike = stray.packs === null ? [stray] : straysOf({strays}, stray.key);
  return <StrayNotice key={stray.id} {...props} stray={stray} alike={alike} />;
}

const useStyles = makeStyles(({colors}) => ({
  notice: {
    paddingVertical: space.sm,
    paddingHorizontal: space.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.edge.warning,
    backgroundColor: colors.tint.warning,
  },
}));
