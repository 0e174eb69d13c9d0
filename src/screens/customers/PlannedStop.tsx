import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconButton, Row, Text} from '../../components';
import {space} from '../../theme';
import {StopNumber} from './StopNumber';

type Props = {
  name: string;
  index: number;
  isLast: boolean;
  onMoveTo(index: number): void;
  onMenu(): void;
};

/** A stop of a route that is being built. */
export function PlannedStop({name, index, isLast, onMoveTo, onMenu}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <StopNumber number={index + 1} size={34} />
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t('customers.moveUp', {name})}
          disabled={index === 0}
          onPress={() => onMoveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('customers.moveDown', {name})}
          disabled={isLast}
          onPress={() => onMoveTo(index + 1)}
        />
        <IconButton
          icon="dots-vertical"
          tone="quiet"
          label={t('kit.more', {label: name})}
          onPress={onMenu}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm, paddingLeft: space.gap, paddingRight: space.xs},
  name: {flex: 1, paddingLeft: 10},
});
