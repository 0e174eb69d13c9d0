import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertText} from './AlertText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';

const LONGEST_REASON = 200;

type Props = {
  title: string;
  text?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet stays open with its text, so close it once the work has succeeded. */
  onConfirm(reason: string): unknown;
  onClose(): void;
  /** Further fields, below the reason. */
  children?: ReactNode;
};

export function ReasonSheet({
  title,
  text,
  confirmLabel,
  danger = false,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const reason = typed.trim();

  function confirm(): unknown {
    setTried(true);
    return reason ? onConfirm(reason) : undefined;
  }

  function leave(): void {
    if (reason) setLeaving(true);
    else onClose();
  }

  const footer = isLeaving ? (
    <>
      <AlertText variant="strong" align="center">
        {t('kit.discardQuestion')}
      </AlertText>
      <ButtonRow>
        <Button variant="soft" label={t('kit.discard')} onPress={onClose} />
        <Button label={t('kit.keepEditing')} onPress={() => setLeaving(false)} />
      </ButtonRow>
    </>
  ) : (
    <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
  );

  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      {!!text && <Text tone="quiet">{text}</Text>}
      <TextField
        label={t('kit.reason')}
        value={typed}
        onChange={setTyped}
        error={hasTried && !reason ? 'required' : null}
        maxLength={LONGEST_REASON}
        multiline
      />
      {children}
    </Sheet>
  );
}
