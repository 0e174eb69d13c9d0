import type {Voiding} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ResultHead} from '../../components';
import {useName, useRole} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

type Props = {
  document: Voiding;
  /** Opens the document's form, filled in as it was. */
  onEnterAgain?(): void;
  onOpen(replacementId: string): void;
};

/** Who voided a document and why, and the way to the one that takes its place. */
export function VoidHead({document, onEnterAgain, onOpen}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {voidedAt, voidedBy, voidReason, replacedById} = document;
  const name = useName('members', voidedBy);
  const isManager = useRole() === 'manager';
  if (!voidedAt) return null;

  return (
    <>
      <ResultHead
        icon="cancel"
        tone="bad"
        title={t('corrections.voidedBy', {name})}
        detail={`${voidReason}\n${format.dateTime(voidedAt)}`}
      />
      {!!replacedById && (
        <Button
          variant="soft"
          label={t('corrections.seeReplacement')}
          onPress={() => onOpen(replacedById)}
        />
      )}
      {!replacedById && isManager && onEnterAgain && (
        <Button
          variant="soft"
          icon="restore"
          label={t('corrections.enterAgain')}
          onPress={onEnterAgain}
        />
      )}
    </>
  );
}
