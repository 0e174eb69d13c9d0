import {totalsOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionTitle, useSearch} from '../../../components';
import {selectBooks} from '../../../features/books';
import {useGo} from '../../../hooks/useGo';
import {useAppSelector} from '../../../hooks/workspace';
import {useCustomerText} from '../../shared/useCustomerText';
import {Amount} from '../money/Amount';
import {pricedLines, selectOrderDrafts} from './orderDraft';

export function DraftRows({query}: {query: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const books = useAppSelector(selectBooks);
  const drafts = useSearch(useAppSelector(selectOrderDrafts), query, useCustomerText());
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('orders.drafts')} />
      <RowGroup>
        {drafts.map(draft => (
          <ListRow
            key={draft.customerId}
            icon="pencil"
            tone="warning"
            title={books.customers[draft.customerId]?.name ?? t('orders.order')}
            detail={t('counting.lines', {count: draft.lines.length})}
            trailing={
              <Amount
                cents={totalsOf(pricedLines(draft, books)).totalCents}
                tone="warning"
                label={t('orders.draft')}
              />
            }
            onPress={() => go.to('OrderForm', {customerId: draft.customerId})}
          />
        ))}
      </RowGroup>
    </>
  );
}
