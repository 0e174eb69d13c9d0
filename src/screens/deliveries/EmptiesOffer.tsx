import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useUsesEmpties} from '../../hooks/useUses';
import {useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {RecoveryRow} from '../sales/returns/RecoveryRow';

/** Shows what the store has already handed back today, so that nothing is recorded twice. */
export function EmptiesOffer({customerId}: {customerId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const {dayOf} = useFormat();
  const today = useToday();
  const {rows} = useHistory('recoveries', {where: {customerId}, onlyThisPhone: true});
  const taken = rows.filter(recovery => dayOf(recovery.createdAt) === today);
  if (!useUsesEmpties()) return null;
  return (
    <>
      <RowGroup>
        {taken.map(recovery => (
          <RecoveryRow key={recovery.id} isAtStore recovery={recovery} />
        ))}
      </RowGroup>
      <Button
        variant="soft"
        icon="recycle"
        label={t(taken.length > 0 ? 'deliveries.takeMoreEmpties' : 'deliveries.takeEmpties')}
        onPress={() => go.to('RecoveryForm', {initial: {customerId}})}
      />
    </>
  );
}
