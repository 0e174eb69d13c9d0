import {limits} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, TextField} from '../../components';

const usualReasons = ['routine', 'opening', 'breakage'] as const;

type Props = {value: string; onChange(reason: string): void};

export function CountReasonField(field: Props): ReactElement {
  const {t} = useTranslation();
  const options = usualReasons
    .map(reason => t(`stock.counts.reasons.${reason}`))
    .map(label => ({value: label, label}));
  return (
    <>
      <TextField
        label={t('kit.reason')}
        placeholder={t('stock.counts.reasonHint')}
        maxLength={limits.noteLength}
        {...field}
      />
      <Chips options={options} {...field} />
    </>
  );
}
