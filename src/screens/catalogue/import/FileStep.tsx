import {importLimits} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, ResultHead, RowGroup} from '../../../components';
import {FailureNotice} from './FailureNotice';
import {StepPage} from './StepPage';
import type {Import} from './useImport';

type Props = {failure: Import['failure']; onPick(): Promise<void>};

export function FileStep({failure, onPick}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <StepPage
      step="file"
      action={{icon: 'folder-open-outline', label: t('imports.chooseFile'), onPress: onPick}}>
      <FailureNotice failure={failure} />
      <ResultHead
        icon="file-upload-outline"
        tone="accent"
        title={t('imports.pickTitle')}
        detail={t('imports.pickText', importLimits)}
      />
      <RowGroup>
        <ListRow icon="table" title={t('imports.needs')} detail={t('imports.needsText')} />
        <ListRow icon="barcode" title={t('imports.matches')} detail={t('imports.matchesText')} />
        <ListRow
          icon="eye-check-outline"
          title={t('imports.checkFirst')}
          detail={t('imports.checkFirstText')}
        />
      </RowGroup>
    </StepPage>
  );
}
