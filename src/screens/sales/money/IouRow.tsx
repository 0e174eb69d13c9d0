import type {Iou} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {Amount} from './Amount';
import {useIouBadge} from './useIouBadge';

export function IouRow({iou, isAtStore}: RowPlace & {iou: Iou}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const badge = useIouBadge(iou);
  const due = t('money.dueOn', {day: useFormat().day(iou.dueDate)});
  return (
    <DocumentRow
      document={iou}
      kind={t('money.iou')}
      when={due}
      isAtStore={isAtStore}
      icon="file-sign"
      tone={badge.tone}
      trailing={<Amount cents={iou.amountCents} {...badge} />}
      onPress={() => go.to('Iou', {id: iou.id})}
    />
  );
}
