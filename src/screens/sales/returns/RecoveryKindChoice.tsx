import {recoveryKinds, recoveryTypeTables, type RecoveryKind} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Segmented} from '../../../components';

type Props = {value: RecoveryKind; hasCounts: boolean; onChange(kind: RecoveryKind): void};

/** A recovery is of one kind, so it asks before a switch drops what was counted. */
export function RecoveryKindChoice({value, hasCounts, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [asked, setAsked] = useState<RecoveryKind | null>(null);

  function choose(kind: RecoveryKind): void {
    if (kind === value) return;
    if (hasCounts) setAsked(kind);
    else onChange(kind);
  }

  return (
    <>
      <Segmented
        label={t('returns.whatComesBack')}
        options={recoveryKinds.map(kind => ({
          value: kind,
          label: t(`catalogue.${recoveryTypeTables[kind]}.title`),
        }))}
        value={value}
        onChange={choose}
      />
      {asked && (
        <ConfirmSheet
          danger
          title={t('kit.discardQuestion')}
          text={t('returns.oneKindAtATime')}
          confirmLabel={t('kit.discard')}
          cancelLabel={t('kit.keepEditing')}
          onConfirm={() => {
            setAsked(null);
            onChange(asked);
          }}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
