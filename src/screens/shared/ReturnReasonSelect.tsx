import {returnReasons, type ReturnReason} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Select} from '../../components';

type Props = {
  /** For goods that never reached the store's shelf. */
  unsoldLabel?: string;
  value: ReturnReason;
  onChange(reason: ReturnReason): void;
};

export function ReturnReasonSelect({unsoldLabel, ...field}: Props): ReactElement {
  const {t} = useTranslation();
  const options = returnReasons.map(value => ({
    value,
    label: value === 'unsold' && unsoldLabel ? unsoldLabel : t(`purchasing.reasons.${value}`),
  }));
  return <Select label={t('kit.reason')} options={options} {...field} />;
}
