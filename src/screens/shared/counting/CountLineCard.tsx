import {takenOf} from '@draybook/domain';
import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ProgressBar, Row, Text} from '../../../components';
import {isCounted, lineOf, type Count, type CountedLine} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';
import {withUnitAttached} from '../../../utils/withUnitAttached';
import {useProductWords} from '../useProductWords';
import type {ExpectedLine} from './ExpectedLine';

type Props = {
  draft: Pick<Draft<Count>, 'select'>;
  line: ExpectedLine;
  /** False when the whole count has nothing to be held against. */
  hasTarget: boolean;
  onPress(line: ExpectedLine): void;
};

function badgeOf(
  line: CountedLine,
  qtyExpected: number,
  t: TFunction,
): {label: string; tone: Tone} {
  const taken = takenOf(line);
  if (taken > qtyExpected)
    return {label: t('counting.over', {count: taken - qtyExpected}), tone: 'warning'};
  if (line.qty < qtyExpected) {
    const label = t('counting.toGo', {count: qtyExpected - line.qty});
    return {label, tone: line.qty > 0 ? 'accent' : 'quiet'};
  }
  if (taken < qtyExpected)
    return {label: t('purchasing.dueCount', {count: qtyExpected - taken}), tone: 'bad'};
  if (taken === 0 && line.qty > 0) return {label: t('counting.turnedAway'), tone: 'bad'};
  return {label: t('counting.complete'), tone: 'good'};
}

/** It reads its own line of the draft, so a scan renders no other card. */
export const CountLineCard = memo(function CountLineCard({
  draft,
  line,
  hasTarget,
  onPress,
}: Props): ReactElement | null {
  const {productId, qtyEarlier = 0} = line;
  const qtyExpected = Math.max(0, line.qtyExpected);
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const product = useRow('products', productId);
  const counted = useDraftValue(draft, count => lineOf(count, productId));
  const hasCount = useDraftValue(draft, count => isCounted(count, productId));
  const isLast = useDraftValue(draft, count => count.scans.at(-1)?.productId === productId);
  if (!product) return null;

  const {qty} = counted;
  const taken = takenOf(counted);
  const toCount =
    qtyExpected > 0
      ? t('counting.toCount', {cases: words.cases(qtyExpected, product)})
      : t('counting.notYet');
  const details = [
    hasCount ? t('counting.now', {cases: words.cases(qty, product)}) : toCount,
    qty > taken && t('counting.refused', {count: qty - taken}),
    qtyEarlier > 0 && t('counting.earlier', {count: qtyEarlier}),
    line.note,
  ];
  return (
    <Card tone={isLast ? 'accent' : undefined} onPress={() => onPress(line)}>
      <Row>
        <Column grow gap={0}>
          <Text variant="strong">{withUnitAttached(product.name)}</Text>
          <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
        <Text variant="figure">
          {format.number(qty)}
          {hasTarget && <Text tone="quiet"> / {format.number(qtyExpected)}</Text>}
        </Text>
      </Row>
      {hasTarget && (
        <Row>
          <Column grow>
            <ProgressBar
              total={qtyEarlier + qtyExpected}
              segments={[
                {value: qtyEarlier, tone: 'quiet'},
                {
                  value: Math.min(taken, qtyExpected),
                  tone: taken < qtyExpected ? 'accent' : 'good',
                },
                {value: Math.max(0, taken - qtyExpected), tone: 'warning'},
                {value: qty - taken, tone: 'bad'},
              ]}
            />
          </Column>
          <Badge {...badgeOf(counted, qtyExpected, t)} />
        </Row>
      )}
    </Card>
  );
});
