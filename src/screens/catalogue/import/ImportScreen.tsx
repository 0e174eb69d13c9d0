import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showDone, showProblem} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useGo} from '../../../hooks/useGo';
import {ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import {ImportProgress} from './ImportProgress';
import {ReviewStep} from './ReviewStep';
import {useImport} from './useImport';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const {pickSpreadsheet} = useDevice();
  const {read, mapping, work, sent, failure, open, map, refresh, save} = useImport();
  const [isReviewing, setReviewing] = useState(false);

  // From the review, back leads to the columns. Going to a list still leaves.
  usePreventRemove(isReviewing && !work, ({data: {action}}) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setReviewing(false);
  });

  async function pick(): Promise<void> {
    const file = await pickSpreadsheet().catch(() => showProblem(t('imports.pickFailed')));
    if (file) await open(file);
  }

  async function confirm(count: number): Promise<void> {
    if (!(await save())) return;
    showDone(t('imports.done', {count}));
    // A long import goes on after the user has left.
    if (navigation.isFocused()) go.toList('Products');
  }

  if (work) return <ImportProgress work={work} sent={sent} />;
  if (!read) return <FileStep failure={failure} onPick={pick} />;
  if (isReviewing)
    return <ReviewStep preview={read.preview} failure={failure} onImport={confirm} />;
  return (
    <ColumnsStep
      fileName={read.file.name}
      preview={read.preview}
      mapping={mapping}
      failure={failure}
      onPick={pick}
      onMap={map}
      onReview={async () => setReviewing(await refresh())}
    />
  );
}
