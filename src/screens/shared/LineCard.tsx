import {caseSizeOf, limits, type Product} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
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

type Props = LineLook & {
  product: Product;
  qty: number;
  /** The form says for itself when a quantity is missing. */
  mayBeEmpty?: boolean;
  onQty(qty: number): void;
  onRemove(): void;
};

export function LineCard({
  product,
  qty,
  mayBeEmpty,
  onQty,
  onRemove,
  detail,
  cap,
  children,
  ...look
}: Props): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const {name} = product;
  const hasCases = (look.caseSize ?? caseSizeOf(product)) !== null;
  const noQty = qty === 0 && !mayBeEmpty ? t('catalogue.noQty') : undefined;
  useReportTypo(name, noQty);
  const error = look.error ?? noQty;
  const isShort = cap !== undefined && qty > cap.qty;
  return (
    <Card tone={isShort || error ? 'bad' : undefined}>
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
            onPress={onRemove}
          />
        ) : (
          <Stepper
            compact
            label={name}
            value={qty}
            onChange={onQty}
            onRemove={onRemove}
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
          onChange={onQty}
        />
      )}
      {children}
      {!!error && (
        <AlertText variant="detail" tone="bad">
          {error}
        </AlertText>
      )}
      {isShort && (
        <Row>
          <Column grow>
            <Row wrap gap={space.sm}>
              <Badge tone="bad" label={t('counting.short', {count: qty - cap.qty})} />
              <Text variant="detail">{cap.text}</Text>
            </Row>
          </Column>
          <Button
            compact
            variant="plain"
            label={
              cap.qty > 0
                ? t('catalogue.setTo', {goods: words.cases(cap.qty, product)})
                : t('shell.remove')
            }
            onPress={() => (cap.qty > 0 ? onQty(cap.qty) : onRemove())}
          />
        </Row>
      )}
    </Card>
  );
}
