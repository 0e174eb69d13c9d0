import {
  importFields,
  neededFields,
  unmappedGroups,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type ImportPreview,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, ChoiceField, ListRow, SectionTitle, type Choice} from '../../components';
import {FailureNotice} from './FailureNotice';
import {fieldLabels} from './fieldLabels';
import {SheetChoice} from './SheetChoice';
import {StepPage} from './StepPage';
import type {Import} from './useImport';

type Props = {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
  mapping: ColumnMapping;
  failure: Import['failure'];
  onPick(): Promise<void>;
  onSheet(sheet: string): void;
  onMap(field: ImportField, column: string): void;
  onReview(): Promise<void>;
};

export function ColumnsStep({
  kind,
  fileName,
  preview,
  mapping,
  failure,
  onPick,
  onSheet,
  onMap,
  onReview,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const columns: Choice[] = preview.columns.map((column, index) => ({
    id: column,
    title: column,
    detail: preview.samples[index]?.join(' · ') || t('imports.noSamples'),
  }));
  const columnsOrNone = [{id: '', title: t('imports.noColumn')}, ...columns];
  const lacking = unmappedGroups(kind, mapping).map(([field]) => field);
  const main = neededFields[kind].flat();
  const others = importFields[kind].filter(field => !main.includes(field));
  const shown = others.filter(field => showsAll || mapping[field] || preview.mapping[field]);

  function choiceFor(field: ImportField): ReactElement {
    const isLacking = lacking.includes(field);
    return (
      <ChoiceField
        key={field}
        label={t(fieldLabels[field])}
        options={isLacking ? columns : columnsOrNone}
        value={mapping[field]}
        onChange={column => onMap(field, column)}
        placeholder={t('imports.chooseColumn')}
        searchPlaceholder={t('imports.searchColumns')}
        hint={columns.find(column => column.id === mapping[field])?.detail ?? undefined}
        error={isLacking ? t('imports.notGuessed') : null}
      />
    );
  }

  return (
    <StepPage
      kind={kind}
      step="columns"
      action={{label: t('imports.review'), onPress: onReview}}
      obstacle={lacking.length > 0 ? t(`imports.${kind}.columnsMissing`) : null}>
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
      {preview.sheets.length > 1 && <SheetChoice sheets={preview.sheets} onChange={onSheet} />}
      <SectionTitle title={t('imports.mainColumns')} />
      {main.map(choiceFor)}
      <SectionTitle title={t('shell.optional')} />
      {shown.map(choiceFor)}
      {shown.length < others.length && (
        <Button
          variant="soft"
          icon="plus"
          label={t('imports.moreColumns')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </StepPage>
  );
}
