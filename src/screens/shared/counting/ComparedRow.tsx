import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {
  name: string;
  /** Null until it is counted. The row then shows only what is expected, with `detail`. */
  qty: number | null;
  qtyExpected: number;
  detail?: string;
};

export function ComparedRow({name, qty, qtyExpected, detail}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  if (qty === null)
    return <ListRow title={name} detail={detail} trailing={format.number(qtyExpected)} />;

  const count = Math.abs(qty - qtyExpected);
  return (
    <ListRow
      title={name}
      detail={t('counting.countedOf', {qty, qtyExpected})}
      trailing={
        count === 0 ? (
          <Badge tone="good" label={t('counting.complete')} />
        ) : (
          <Badge
            tone="warning"
            label={t(qty > qtyExpected ? 'counting.over' : 'counting.short', {count})}
          />
        )
      }
    />
  );
}
