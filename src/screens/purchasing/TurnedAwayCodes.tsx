import type {Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, RowGroup, SectionTitle} from '../../components';

type Props = {codes: Receipt['turnedAway']; onRemove?(code: string): void};

export function TurnedAwayCodes({codes, onRemove}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (codes.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('counting.turnedAway')} />
      <RowGroup>
        {codes.map(({code, qty}) => (
          <ListRow
            key={code}
            title={t('purchasing.unknownCode', {code})}
            detail={t('counting.refused', {count: qty})}
            trailing={
              onRemove && (
                <IconButton
                  icon="close"
                  tone="quiet"
                  label={t('kit.remove', {label: code})}
                  onPress={() => onRemove(code)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
