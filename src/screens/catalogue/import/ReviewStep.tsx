import type {ImportCounts, ImportedProduct, ImportPreview, RowProblem} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Column, Figures, List, Text, type Figure} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {FailureNotice} from './FailureNotice';
import {ImportedProductCard} from './ImportedProductCard';
import {RowProblemCard} from './RowProblemCard';
import {StepPage} from './StepPage';
import type {Import} from './useImport';

type Group = keyof ImportCounts;
type Entry = ImportedProduct | RowProblem;

type Props = {
  preview: ImportPreview;
  failure: Import['failure'];
  onImport(count: number): Promise<void>;
};

/** What needs the user's eye comes first. */
const groups: Group[] = ['problems', 'warnings', 'updated', 'created', 'unchanged'];

function entriesOf(preview: ImportPreview, group: Group): Entry[] {
  if (group === 'problems' || group === 'warnings') return preview[group];
  return preview.products.filter(product => product.outcome === group);
}

function keyOf(entry: Entry): string {
  return 'id' in entry ? entry.id : `${entry.row} ${entry.field}`;
}

export function ReviewStep({preview, failure, onImport}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {counts} = preview;
  const options = groups
    .filter(value => counts[value] > 0)
    .map(value => ({value, label: t(`imports.groups.${value}`), count: counts[value]}));
  const [group, setGroup] = useState(options[0]?.value ?? 'created');
  const entries = useMemo(() => entriesOf(preview, group), [preview, group]);
  const unlisted = counts[group] - entries.length;
  const count = counts.created + counts.updated;

  function figureOf(counted: Group, tone: Figure['tone']): Figure {
    const value = format.number(counts[counted]);
    return {label: t(`imports.groups.${counted}`), value, tone: counts[counted] ? tone : 'quiet'};
  }

  function renderEntry(entry: Entry): ReactElement {
    if ('id' in entry) return <ImportedProductCard product={entry} />;
    return <RowProblemCard problem={entry} tone={group === 'problems' ? 'bad' : 'warning'} />;
  }

  return (
    <StepPage
      step="review"
      scroll={false}
      action={{
        label: count > 0 ? t('imports.import', {count}) : t('imports.nothingToImport'),
        onPress: () => onImport(count),
      }}
      obstacle={count > 0 ? null : t('imports.nothingChanges')}>
      <List
        data={entries}
        keyExtractor={keyOf}
        renderItem={renderEntry}
        header={
          <Column>
            <FailureNotice failure={failure} advice={t('imports.safeToRetry')} />
            <Figures
              figures={[
                figureOf('created', 'good'),
                figureOf('updated', 'accent'),
                figureOf('problems', 'bad'),
              ]}
            />
            <Chips options={options} value={group} onChange={setGroup} />
            <Text variant="detail">{t(`imports.groupTexts.${group}`)}</Text>
          </Column>
        }
        footer={
          unlisted > 0 && (
            <Text variant="detail" align="center">
              {t('imports.more', {count: unlisted})}
            </Text>
          )
        }
      />
    </StepPage>
  );
}
