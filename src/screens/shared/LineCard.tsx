import {caseSizeOf, limits, type Product} from '@draybook/domain';
import {memo, useCallback, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AlertText,
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Stepper,
  Text,
} from '../../components';
import {useReportTypo} from '../../components/Typos';
import {space} from '../../theme';
import {CasesAndLoose} from './CasesAndLoose';
import {useProductWords} from './useProductWords';

export type LineLook = {
  detail: string;
  /** What the line comes to. */
  total?: string;
  /** The line's own, which may not be today's. */
  caseSize?: number | null;
  /** The most that the line may hold, and why, such as "9 in stock". More shows as short. */
  cap?: {qty: number; text: string};
  error?: string;
  /** The line's other fields, such as its reason. */
  children?: ReactNode;
};

type Props = Omit<LineLook, 'cap'> & {
  product: Product;
  qty: number;
  /** The form says for itself when a quantity is missing. */
  mayBeEmpty?: boolean;
  /** The line's cap, if its quantity is above that. */
  exceeded: LineLook['cap'];
  onQty(productId: string, qty: number): void;
  onRemove(productId: string): void;
};

/** A form renders again with each scan or key, and its other lines should not. */
export const LineCard = memo(function LineCard({
  product,
  qty,
  mayBeEmpty,
  onQty,
  onRemove,
  detail,
  exceeded,
  children,
  ...look
}: Props): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const {id, name} = product;
  const setQty = useCallback((next: number) => onQty(id, next), [onQty, id]);
  const remove = (): void => onRemove(id);
  const hasCases = (look.caseSize ?? caseSizeOf(product)) !== null;
  const noQty = qty === 0 && !mayBeEmpty ? t('catalogue.noQty') : undefined;
  useReportTypo(name, noQty);
  const error = look.error ?? noQty;
  return (
    <Card tone={exceeded || error ? 'bad' : undefined}>
      <Row>
        <Column grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="detail">{detail}</Text>
          {!!look.total && (
            <Text variant="strong" tone="accent">
              {look.total}
            </Text>
          )}
        </Column>
        {hasCases ? (
          <IconButton
            icon="trash-can-outline"
            tone="bad"
            label={t('kit.remove', {label: name})}
            onPress={remove}
          />
        ) : (
          <Stepper
            compact
            label={name}
            value={qty}
            onChange={setQty}
            onRemove={remove}
            min={1}
            max={limits.qty}
          />
        )}
      </Row>
      {hasCases && (
        <CasesAndLoose
          product={product}
          caseSize={look.caseSize}
          subject={name}
          value={qty}
          onChange={setQty}
        />
      )}
      {children}
      {!!error && (
        <AlertText variant="detail" tone="bad">
          {error}
        </AlertText>
      )}
      {exceeded && (
        <Row>
          <Column grow>
            <Row wrap gap={space.sm}>
              <Badge tone="bad" label={t('counting.short', {count: qty - exceeded.qty})} />
              <Text variant="detail">{exceeded.text}</Text>
            </Row>
          </Column>
          <Button
            compact
            variant="plain"
            label={
              exceeded.qty > 0
                ? t('catalogue.setTo', {goods: words.cases(exceeded.qty, product)})
                : t('shell.remove')
            }
            onPress={() => (exceeded.qty > 0 ? setQty(exceeded.qty) : remove())}
          />
        </Row>
      )}
    </Card>
  );
});
