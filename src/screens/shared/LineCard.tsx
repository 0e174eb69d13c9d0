import {limits} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertText, Badge, Button, Card, Column, Row, Stepper, Text} from '../../components';
import {space} from '../../theme';

export type LineLook = {
  detail: string;
  /** The most that the line may hold, and why, such as "9 in stock". More shows as short. */
  cap?: {qty: number; text: string};
  error?: string;
  /** The line's other fields, such as its reason. */
  children?: ReactNode;
};

type Props = LineLook & {name: string; qty: number; onQty(qty: number): void; onRemove(): void};

export function LineCard({
  name,
  qty,
  onQty,
  onRemove,
  detail,
  cap,
  error,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isShort = cap !== undefined && qty > cap.qty;
  return (
    <Card tone={isShort || error ? 'bad' : undefined}>
      <Row>
        <Column grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="detail">{detail}</Text>
        </Column>
        <Stepper
          compact
          label={name}
          value={qty}
          onChange={onQty}
          onRemove={onRemove}
          min={1}
          max={limits.qty}
        />
      </Row>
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
            label={cap.qty > 0 ? t('counting.setTo', {count: cap.qty}) : t('shell.remove')}
            onPress={() => (cap.qty > 0 ? onQty(cap.qty) : onRemove())}
          />
        </Row>
      )}
    </Card>
  );
}
