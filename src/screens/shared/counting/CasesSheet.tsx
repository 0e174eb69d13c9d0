import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, Stepper, Text} from '../../../components';

const MOST_CASES = 99_999;

type Props = {name: string; onEnter(cases: number): void; onClose(): void};

/** Asks for the count that a pallet's label didn't give. */
export function CasesSheet({name, onEnter, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [cases, setCases] = useState(0);
  const [hasTried, setTried] = useState(false);

  function enter(): void {
    setTried(true);
    if (cases === 0) return;
    onClose();
    onEnter(cases);
  }

  return (
    <Sheet
      title={t('counting.howManyCases')}
      onClose={onClose}
      footer={<Button label={t('counting.countIt')} onPress={enter} />}>
      <Text variant="strong">{name}</Text>
      <Stepper
        label={t('counting.casesOnPallet')}
        hint={t('counting.casesHint')}
        error={hasTried && cases === 0 ? 'required' : null}
        value={cases}
        max={MOST_CASES}
        onChange={setCases}
      />
    </Sheet>
  );
}
