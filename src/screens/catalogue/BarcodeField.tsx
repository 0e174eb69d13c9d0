import {printedForm, type Scan} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type FieldBinding} from '../../components';
import {useProblemText} from '../../hooks/useProblemText';
import type {Problem} from '../../services/problems';
import {ScanSheet} from '../shared/scanning/ScanSheet';
import {useMissText} from '../shared/scanning/useMissText';

type Props = FieldBinding<string | undefined> & {label: string; problem: Problem | null};

export function BarcodeField({problem, ...field}: Props): ReactElement {
  const {t} = useTranslation();
  const missText = useMissText();
  const textOf = useProblemText();
  const [isScanning, setScanning] = useState(false);
  const isTaken = problem?.code === 'barcodeTaken' && problem.barcode === field.value?.trim();

  function fill(scan: Scan): string | undefined {
    if (scan.kind === 'unreadable') return missText(scan);
    field.onChange(printedForm(scan.key));
    return undefined;
  }

  return (
    <>
      <TextField
        {...field}
        error={isTaken ? textOf(problem).title : field.error}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={{
          icon: 'barcode-scan',
          label: t('scanning.scanInto', {label: field.label}),
          onPress: () => setScanning(true),
        }}
      />
      {isScanning && (
        <ScanSheet title={field.label} onScan={fill} onClose={() => setScanning(false)} />
      )}
    </>
  );
}
