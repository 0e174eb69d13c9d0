import type {VanDay} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, Divider, ListRow, Row, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useName} from '../../../hooks/workspace';
import {space} from '../../../theme';
import {useNames} from '../frame/useNames';
import {usePeriodText} from '../frame/usePeriodText';
import {useVanWords} from './useVanWords';
import {VanSum} from './VanSum';

export function VanDayCard({vanDay}: {vanDay: VanDay}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const words = useVanWords();
  const periodText = usePeriodText();
  const productOf = useNames('products', 'productId');
  const {vanId, day, standing, worst, productsOff, missing, emptiesMissing} = vanDay;
  const status = words.status(vanDay);
  return (
    <Card onPress={() => go.to('VanDayReport', {vanId, day})}>
      <ListRow
        icon="truck"
        tone={status.tone}
        title={useName('warehouses', vanId)}
        detail={periodText({from: day, to: day})}
        trailing={<Badge {...status} />}
      />
      <VanSum parts={vanDay.byUnit} />
      {worst.length > 0 && (
        <>
          <Divider />
          <Column gap={space.xs}>
            {worst.map(line => (
              <Row key={line.productId} gap={space.xs} justify="space-between" wrap>
                <Text variant="detailStrong">{productOf(line)}</Text>
                <Text variant="detailStrong" tone={line.missing > 0 ? 'bad' : 'quiet'}>
                  {words.causes(line, standing)}
                </Text>
              </Row>
            ))}
            {productsOff > worst.length && (
              <Text variant="detail">
                {t('reports.vans.moreProducts', {count: productsOff - worst.length})}
              </Text>
            )}
          </Column>
        </>
      )}
      {missing > 0 && emptiesMissing > 0 && (
        <Text variant="detailStrong" tone="bad">
          {t('vans.report.emptiesMissing', {count: emptiesMissing})}
        </Text>
      )}
    </Card>
  );
}
