import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';
import {linesCounted, withEverything, type Count} from '../../../features/count';
import type {Draft} from '../../../hooks/useDraft';
import type {ExpectedLine} from './ExpectedLine';

type Fill = {start(): void; sheet: ReactElement | false};

/** Sets every line to what is expected. It asks first if that would replace a count. */
export function useFill<Value extends Count>(
  draft: Draft<Value>,
  expected: readonly ExpectedLine[],
): Fill {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function fill(): void {
    draft.update(count => withEverything(count, expected));
    setAsking(false);
  }

  return {
    start: () => (linesCounted(draft.get()) > 0 ? setAsking(true) : fill()),
    sheet: isAsking && (
      <ConfirmSheet
        title={t('counting.fillQuestion')}
        text={t('counting.fillText', {count: linesCounted(draft.get())})}
        confirmLabel={t('counting.replaceCount')}
        cancelLabel={t('counting.keepCount')}
        onConfirm={fill}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
