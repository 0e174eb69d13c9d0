import type {Movement} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, ListRow, Text} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {SignedQty} from '../shared/goods/SignedQty';
import {useOpenDocument} from './useOpenDocument';

export function MoveCard({move}: {move: Movement}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {qty, damaged} = move;
  const place = useName('warehouses', move.warehouseId);
  const person = useName('members', move.userId);
  const isIn = (qty || damaged) > 0;
  const details = [
    move.party,
    damaged !== 0 &&
      t(damaged > 0 ? 'stock.damagedIn' : 'stock.damagedOut', {count: Math.abs(damaged)}),
  ];
  return (
    <Card onPress={useOpenDocument(move)}>
      <ListRow
        icon={isIn ? 'tray-arrow-down' : 'tray-arrow-up'}
        tone={isIn ? 'good' : 'warning'}
        title={t(`stock.moveKinds.${move.kind}`)}
        detail={details.filter(Boolean).join('\n')}
        trailing={
          <View style={styles.figures}>
            {qty !== 0 && <SignedQty qty={qty} />}
            <Text variant="detail">{t('stock.balance', {count: move.balance})}</Text>
          </View>
        }
      />
      <Divider />
      <View>
        <Text variant="detail">{[move.documentNumber, place].filter(Boolean).join(' · ')}</Text>
        <Text variant="detail">{`${format.dateTime(move.happenedAt)} · ${person}`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({figures: {alignItems: 'flex-end'}});
