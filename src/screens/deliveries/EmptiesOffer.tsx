import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useUsesEmpties} from '../../hooks/useUses';

export function EmptiesOffer({customerId}: {customerId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  if (!useUsesEmpties()) return null;
  return (
    <Button
      variant="soft"
      icon="recycle"
      label={t('deliveries.takeEmpties')}
      onPress={() => go.to('RecoveryForm', {initial: {customerId}})}
    />
  );
}
