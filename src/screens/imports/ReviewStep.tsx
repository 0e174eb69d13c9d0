import {
  importQuestions,
  type ImportCounts,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  type ImportQuestion,
  type RowProblem,
} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Column, Figures, List, Text, type Figure} from '../../components';
import {useFormat} from '../../i18n/FormatContext';
import {EntryCard, type Entry} from './EntryCard';
import {FailureNotice} from './FailureNotice';
import {QuestionNotice} from './QuestionNotice';
import {RowProblemCard} from './RowProblemCard';
import {StepPage} from './StepPage';
import {Totals} from './Totals';
import type {Import} from './useImport';

type Group = keyof ImportCounts;
type Item = Entry | (RowProblem & {id: string});

type Props = {
  kind: ImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  failure: Import['failure'];
  onAnswer(answer: ImportOptions): void;
  onImport(count: number): Promise<void>;
};

/** What needs the user's eye comes first. */
const groups: Group[] = ['problems', 'warnings', 'updated', 'created', 'unchanged'];

const questions = Object.keys(importQuestions) as ImportQuestion[];

function itemsOf(preview: ImportPreview, kind: ImportKind, group: Group): Item[] {
  if (group === 'problems' || group === 'warnings') {
    return preview[group].map((problem, index) => ({...problem, id: group + index}));
  }
  return preview[kind]?.filter(entry => entry.outcome === group) ?? [];
}

export function ReviewStep({
  kind,
  preview,
  options,
  failure,
  onAnswer,
  onImport,
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {counts} = preview;
  const chips = groups
    .filter(value => counts[value] > 0)
    .map(value => ({value, label: t(`imports.groups.${value}`), count: counts[value]}));
  const [group, setGroup] = useState(chips[0]?.value ?? 'created');
  const items = useMemo(() => itemsOf(preview, kind, group), [preview, kind, group]);
  const asked = questions.filter(
    question => preview.questions.includes(question) || options[question],
  );
  const unlisted = counts[group] - items.length;
  const count = counts.created + counts.updated;

  function obstacleOf(): string | null {
    if (asked.some(question => !options[question])) return t('imports.answerFirst');
    return count > 0 ? null : t('imports.nothingChanges');
  }

  function figureOf(counted: Group, tone: Figure['tone']): Figure {
    const value = format.number(counts[counted]);
    return {label: t(`imports.groups.${counted}`), value, tone: counts[counted] ? tone : 'quiet'};
  }

  function renderItem(item: Item): ReactElement {
    if ('outcome' in item) return <EntryCard entry={item} />;
    return <RowProblemCard problem={item} tone={group === 'problems' ? 'bad' : 'warning'} />;
  }

  return (
    <StepPage
      kind={kind}
      step="review"
      scroll={false}
      action={{
        label: count > 0 ? t(`imports.${kind}.import`, {count}) : t('imports.nothingToImport'),
        onPress: () => onImport(count),
      }}
      obstacle={obstacleOf()}>
      <List
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        header={
          <Column>
            <FailureNotice failure={failure} advice={t('imports.safeToRetry')} />
            {asked.map(question => (
              <QuestionNotice
                key={question}
                question={question}
                options={options}
                onAnswer={onAnswer}
              />
            ))}
            <Figures
              figures={[
                figureOf('created', 'good'),
                figureOf('updated', 'accent'),
                figureOf('problems', 'bad'),
              ]}
            />
            <Totals preview={preview} />
            {chips.length > 1 && <Chips options={chips} value={group} onChange={setGroup} />}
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
