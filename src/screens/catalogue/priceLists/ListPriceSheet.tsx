import {
  caseSizeOf,
  changedFields,
  noListPrice,
  pricesFor,
  type ListPrice,
  type PriceList,
  type Product,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, ButtonRow, ListRow, MoneyField, Row, Sheet, Text} from '../../../components';
import {useSend} from '../../../hooks/useSend';
import {usePriceWords} from '../../shared/usePriceWords';

type Props = {list: PriceList; product: Product; onClose(): void};

export function ListPriceSheet({list, product, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const prices = usePriceWords().prices(pricesFor(product, null));
  const [shown] = useState(product.listPrices[list.id] ?? noListPrice);
  const [typed, setTyped] = useState(shown);

  async function save(changed: Partial<ListPrice>): Promise<void> {
    const entry = {id: newId(), priceListId: list.id, productId: product.id};
    if (await send('listPrice', {...entry, ...changed})) onClose();
  }

  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          {shown !== noListPrice && (
            <Button
              variant="soft"
              label={t('catalogue.priceLists.takeOff')}
              onPress={() => save(noListPrice)}
            />
          )}
          <Button label={t('kit.save')} onPress={() => save(changedFields(shown, typed))} />
        </ButtonRow>
      }>
      <ListRow
        icon="tag-multiple"
        title={list.name}
        detail={t('catalogue.priceLists.standardIs', {prices})}
      />
      <Row even align="flex-start">
        <MoneyField
          label={t('catalogue.price')}
          value={typed.priceCents}
          onChange={priceCents => setTyped({...typed, priceCents})}
        />
        {caseSizeOf(product) !== null && (
          <MoneyField
            label={t('catalogue.casePrice')}
            value={typed.casePriceCents}
            onChange={casePriceCents => setTyped({...typed, casePriceCents})}
          />
        )}
      </Row>
      {caseSizeOf(product) !== null && (
        <Text variant="detail">{t('catalogue.priceLists.emptyHint')}</Text>
      )}
    </Sheet>
  );
}
