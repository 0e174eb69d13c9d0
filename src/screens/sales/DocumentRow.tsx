import type {Document} from '@draybook/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export type RowPlace = {
  /** The screen is about one store, so the row doesn't repeat its name. */
  isAtStore?: boolean;
};

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'detail'> &
  RowPlace & {
    document: Document & {customerId: string};
    /** Such as "Order". It stands in for a number that is still to come. */
    kind: string;
    /** In place of the day that it was made. */
    when?: string;
    /** A further line, such as who voided it and why. */
    note?: string;
  };

/** A customer's order, payment or the like, in a list. */
export function DocumentRow({document, kind, when, note, isAtStore, ...row}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {number, customerId, createdAt} = document;
  const store = useName('customers', customerId);
  const day = when ?? format.day(format.dayOf(createdAt));

  const posted = number ? `${isAtStore ? kind : number} · ${day}` : t('sync.waitingToSend');
  return (
    <ListRow
      {...row}
      title={isAtStore ? (number ?? kind) : store}
      detail={note ? `${posted}\n${note}` : posted}
    />
  );
}
