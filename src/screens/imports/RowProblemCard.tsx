import type {RowProblem} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ListRow, Text} from '../../components';
import {space} from '../../theme';
import {fieldLabels} from './fieldLabels';

type Props = {problem: RowProblem; tone: 'bad' | 'warning'};

export function RowProblemCard({problem, tone}: Props): ReactElement {
  const {t} = useTranslation();
  const {sheet, row, name, field, value, reason} = problem;
  return (
    <Card>
      <Column gap={space.xs}>
        <ListRow
          title={name || value || t('imports.noName')}
          detail={[sheet, `${t(fieldLabels[field])}: ${value || '—'}`].filter(Boolean).join(' · ')}
          trailing={<Badge label={t('imports.row', {row})} tone={tone} />}
        />
        <Text variant="detail" tone={tone}>
          {t(`imports.reasons.${reason}`, problem)}
        </Text>
      </Column>
    </Card>
  );
}
