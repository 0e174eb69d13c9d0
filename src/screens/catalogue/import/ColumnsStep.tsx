import {
  optionalImportFields,
  requiredImportFields,
  unmappedFields,
  type ColumnMapping,
  type ImportField,
  type ImportPreview,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, ChoiceField, ListRow, SectionTitle, type Choice} from '../../../components';
import {FailureNotice} from './FailureNotice';
import {fieldLabels} from './fieldLabels';
import {StepPage} from './StepPage';
import type {Import} from './useImport';

type Props = {
  fileName: string;
  preview: ImportPreview;
  mapping: ColumnMapping;
  failure: Import['failure'];
  onPick(): Promise<void>;
  onMap(field: ImportField, column: string): void;
  onReview(): Promise<void>;
};

export function ColumnsStep({
  fileName,
  preview,
  mapping,
  failure,
  onPick,
  onMap,
  onReview,
}: Props): ReactElement {
  const {t} = useTranslation();
  const columns: Choice[] = preview.columns.map((column, index) => ({
    id: column,
    title: column,
    detail: preview.samples[index]?.join(' · ') || t('imports.noSamples'),
  }));
  const columnsOrNone = [{id: '', title: t('imports.noColumn')}, ...columns];

  function choiceFor(field: ImportField, options: Choice[]): ReactElement {
    const chosen = options.find(option => option.id === mapping[field]);
    return (
      <ChoiceField
        key={field}
        label={t(fieldLabels[field])}
        options={options}
        value={mapping[field]}
        onChange={column => onMap(field, column)}
        placeholder={t('imports.chooseColumn')}
        searchPlaceholder={t('imports.searchColumns')}
        hint={chosen?.detail ?? undefined}
        error={chosen ? null : t('imports.notGuessed')}
      />
    );
  }

  return (
    <StepPage
      step="columns"
      action={{label: t('imports.review'), onPress: onReview}}
      obstacle={unmappedFields(mapping).length > 0 ? t('imports.columnsMissing') : null}>
      <FailureNotice failure={failure} />
      <Card>
        <ListRow
          icon="file-table-outline"
          title={fileName}
          detail={t('imports.columnCount', {count: columns.length})}
          trailing={
            <Button
              variant="plain"
              label={t('imports.changeFile')}
              accessibleName={t('imports.chooseAnother')}
              onPress={onPick}
            />
          }
        />
      </Card>
      <SectionTitle title={t('imports.required')} />
      {requiredImportFields.map(field => choiceFor(field, columns))}
      <SectionTitle title={t('shell.optional')} />
      {optionalImportFields.map(field => choiceFor(field, columnsOrNone))}
    </StepPage>
  );
}
