import type {RowProblem} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, ListRow, Text} from '../../../components';
import {space} from '../../../theme';
import {fieldLabels} from './fieldLabels';

type Props = {problem: RowProblem; tone: 'bad' | 'warning'};

export function RowProblemCard({problem, tone}: Props): ReactElement {
  const {t} = useTranslation();
  const {row, name, field, value, reason} = problem;
  return (
    <Card>
      <Column gap={space.xs}>
        <ListRow
          title={name || t('imports.noName')}
          detail={`${t(fieldLabels[field])}: ${value || '—'}`}
          trailing={<Badge label={t('imports.row', {row})} tone={tone} />}
        />
        <Text variant="detail" tone={tone}>
          {t(`imports.reasons.${reason}`, problem)}
        </Text>
      </Column>
    </Card>
  );
}
