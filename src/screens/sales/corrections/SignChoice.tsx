import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components';

export type Sign = 1 | -1;

type Props = {of: 'owes' | 'holds'; value: Sign; onChange(sign: Sign): void};

/** Up or down in words, so that nobody types a minus. */
export function SignChoice({of, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Segmented
      label={t(`corrections.${of}.label`)}
      options={[
        {value: 'more', label: t(`corrections.${of}.more`)},
        {value: 'less', label: t(`corrections.${of}.less`)},
      ]}
      value={value > 0 ? 'more' : 'less'}
      onChange={way => onChange(way === 'more' ? 1 : -1)}
    />
  );
}
