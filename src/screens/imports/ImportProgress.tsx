import type {ImportKind} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, Page, ProgressBar, Skeleton, Spinner} from '../../components';
import {ScreenHeader} from '../shared/ScreenHeader';
import type {Work} from './useImport';

/** Only the upload can be measured. It fills most of the bar, and each later stage adds a step. */
const SHARE_WHEN_SENT = 0.7;
const SHARE_WHEN_SAVED = 0.9;

type Props = {kind: ImportKind; work: Work; sent: number};

export function ImportProgress({kind, work, sent}: Props): ReactElement {
  const {t} = useTranslation();
  const isSaved = work.kind === 'syncing';
  const stage = t(`imports.progress.${isSaved || sent >= 1 ? work.kind : 'sending'}`);
  const value = isSaved ? SHARE_WHEN_SAVED : sent * SHARE_WHEN_SENT;
  return (
    <Page header={<ScreenHeader title={t(`imports.${kind}.title`)} />}>
      <Card>
        <ListRow
          icon="file-table-outline"
          title={work.fileName}
          detail={stage}
          trailing={<Spinner />}
        />
        <ProgressBar label={stage} total={1} segments={[{value, tone: 'accent'}]} />
      </Card>
      <Skeleton />
    </Page>
  );
}
