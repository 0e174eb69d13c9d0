import {importQuestions, type ImportOptions, type ImportQuestion} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, RadioGroup} from '../../components';

type Props = {
  question: ImportQuestion;
  options: ImportOptions;
  onAnswer(answer: ImportOptions): void;
};

/** Asks what only the file's owner can know. */
export function QuestionNotice({question, options, onAnswer}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone={options[question] ? 'accent' : 'warning'}
      icon="help-circle"
      title={t(`imports.questions.${question}`)}>
      <RadioGroup
        options={importQuestions[question].map(value => ({
          value,
          title: t(`imports.answers.${value}`),
        }))}
        value={options[question]}
        onChange={value => onAnswer({[question]: value})}
      />
    </Notice>
  );
}
