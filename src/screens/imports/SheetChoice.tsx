import type {ImportPreview} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components';
import {nameOf} from '../shared/nameOf';

type Props = {sheets: ImportPreview['sheets']; onChange(sheet: string): void};

/** Which sheets of a workbook are read. '' stands for every one that fits. */
export function SheetChoice({sheets, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const read = sheets.filter(sheet => sheet.isRead).map(nameOf);
  return (
    <ChoiceField
      label={t('imports.sheets')}
      icon="table-multiple"
      options={[
        {id: '', title: t('imports.fittingSheets')},
        ...sheets.map(({name}) => ({id: name, title: name})),
      ]}
      value={read.length === 1 ? read[0] : ''}
      onChange={onChange}
      hint={t('imports.sheetsRead', {
        read: read.length,
        all: sheets.length,
        names: read.join(', '),
      })}
    />
  );
}
