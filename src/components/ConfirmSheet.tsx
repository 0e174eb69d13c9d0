import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet stays open, so close it once the work has succeeded. */
  onConfirm(): unknown;
  onClose(): void;
};

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger = false,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="soft" label={cancelLabel ?? t('kit.cancel')} onPress={onClose} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      <Text tone="quiet">{text}</Text>
    </Sheet>
  );
}
