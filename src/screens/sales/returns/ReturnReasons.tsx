import {returnReasons, type Product, type ReturnLine} from '@draybook/domain';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Divider, IconButton, ListRow} from '../../../components';
import {CasesAndLoose} from '../../shared/CasesAndLoose';
import {ReturnReasonSelect} from '../../shared/ReturnReasonSelect';

type Props = {
  product: Product;
  /** One product's lines. The card's own stepper sets the quantity of the first. */
  lines: ReturnLine[];
  /** Without a new line, the old one is removed. */
  onReplace(line: ReturnLine, by?: ReturnLine): void;
  onAdd(line: ReturnLine): void;
};

/** Why a product comes back. Each further reason is a line with its own quantity. */
export function ReturnReasons({product, lines, onReplace, onAdd}: Props): ReactElement {
  const {t} = useTranslation();
  const [first] = lines;
  const unused = returnReasons.find(reason => !lines.some(line => line.reason === reason));
  const nameOf = ({reason}: ReturnLine): string =>
    `${product.name}, ${t(`purchasing.reasons.${reason}`)}`;
  return (
    <>
      {lines.map((line, index) => (
        <Fragment key={index}>
          {line !== first && (
            <>
              <Divider />
              <ListRow
                title={t('returns.andAlso')}
                trailing={
                  <IconButton
                    icon="trash-can-outline"
                    tone="quiet"
                    label={t('kit.remove', {label: nameOf(line)})}
                    onPress={() => onReplace(line)}
                  />
                }
              />
              <CasesAndLoose
                product={product}
                subject={nameOf(line)}
                value={line.qty}
                onChange={qty => onReplace(line, {...line, qty})}
              />
            </>
          )}
          <ReturnReasonSelect
            value={line.reason}
            onChange={reason => onReplace(line, {...line, reason})}
          />
        </Fragment>
      ))}
      {first && unused && (
        <Button
          compact
          variant="plain"
          icon="plus"
          label={t('returns.anotherReason')}
          onPress={() => onAdd({...first, qty: 0, reason: unused})}
        />
      )}
    </>
  );
}
