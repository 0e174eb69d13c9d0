import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice} from '../../components';
import {withoutLine} from '../../features/count';
import type {Draft} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {withLineChecked, type DraftLine, type StockCountDraft} from './stockCountDraft';

type Props = {draft: Draft<StockCountDraft>; line: DraftLine};

export function LineToCheck({draft, line: {productId, qty}}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();

  function countAgain(): void {
    draft.update(count => withoutLine(count, productId));
    go.back();
  }

  return (
    <Notice
      tone="warning"
      title={t('stock.counts.check', {name: useName('products', productId)})}
      detail={t('stock.counts.checkText', {qty})}>
      <ButtonRow>
        <Button
          compact
          variant="soft"
          label={t('stock.counts.isRight')}
          onPress={() => draft.update(count => withLineChecked(count, productId))}
        />
        <Button compact label={t('stock.counts.countAgain')} onPress={countAgain} />
      </ButtonRow>
    </Notice>
  );
}
