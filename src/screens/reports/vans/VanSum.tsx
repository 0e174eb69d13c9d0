import {vanFigures, type VanFigures} from '@draybook/domain';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

const signs = {loaded: null, sold: '−', returned: '+', unloaded: '−'};

/** Loaded − sold + returned − unloaded, written out. */
export function VanSum({figures}: {figures: VanFigures}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row gap={0} align="flex-start" justify="space-between" wrap>
      {vanFigures.map(figure => (
        <Fragment key={figure}>
          {signs[figure] && <Text tone="quiet">{signs[figure]}</Text>}
          <View>
            <Text variant="strong" align="center">
              {format.number(figures[figure])}
            </Text>
            <Text variant="detail" align="center">
              {t(`reports.vans.figures.${figure}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}
