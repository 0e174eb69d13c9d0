import {vanFigures, type KnownUnit, type VanFigures} from '@draybook/domain';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {useProductWords} from '../../shared/useProductWords';

const signs = {loaded: null, sold: '−', returned: '+', unloaded: '−'};

type Props = {parts: (VanFigures & {unit?: KnownUnit})[]};

/** Loaded − sold + returned − unloaded, written out. Several units have a line each. */
export function VanSum({parts}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  if (parts.length === 0) return null;
  const variant = parts.length > 1 ? 'detailStrong' : 'strong';
  return (
    <Row gap={0} align="flex-start" justify="space-between" wrap>
      {parts.length > 1 && (
        <View>
          {parts.map(({unit = 'unit'}) => (
            <Text key={unit} variant="detail">
              {words.unit(unit)}
            </Text>
          ))}
        </View>
      )}
      {vanFigures.map(figure => (
        <Fragment key={figure}>
          {signs[figure] && (
            <View>
              {parts.map((_, index) => (
                <Text key={index} variant={variant} tone="quiet">
                  {signs[figure]}
                </Text>
              ))}
            </View>
          )}
          <View>
            {parts.map((part, index) => (
              <Text key={index} variant={variant} align="center">
                {format.number(part[figure])}
              </Text>
            ))}
            <Text variant="detail" align="center">
              {t(`reports.vans.figures.${figure}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}
