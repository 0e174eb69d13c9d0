import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, type Action} from '../../../components';
import {
  linesCounted,
  mixesUnits,
  unitsCounted,
  withEverything,
  type Count,
} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useTable} from '../../../hooks/workspace';
import type {ExpectedLine} from './ExpectedLine';

type Props<Value> = {
  draft: Draft<Value>;
  expected: readonly ExpectedLine[];
  /** Until something is counted, a button with this label fills in all that is expected. */
  fillLabel?: string;
  onFilled?(): void;
  /** Lets the user go on with nothing counted, as from an empty van. */
  mayBeEmpty?: boolean;
  next: Action;
};

export function CountFooter<Value extends Count>({
  draft,
  expected,
  fillLabel,
  onFilled,
  mayBeEmpty = false,
  next,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const units = useDraftValue(draft, unitsCounted);
  const done = useDraftValue(draft, linesCounted);
  const products = useTable('products');
  const isMixed = useDraftValue(draft, count => mixesUnits(count, products));

  if (done === 0 && fillLabel && !mayBeEmpty) {
    return (
      <Footer>
        <Button
          variant="soft"
          leadsOn={!!onFilled}
          icon="check-all"
          label={fillLabel}
          onPress={() => {
            draft.update(count => withEverything(count, expected));
            onFilled?.();
          }}
        />
      </Footer>
    );
  }

  function summary(): {title: string; detail: string} {
    const lines = {done, count: Math.max(done, expected.length)};
    if (isMixed) return {title: t('counting.linesDone', lines), detail: t('counting.saved')};
    return {
      title: t('counting.counted', {count: units}),
      detail: done > 0 ? t('counting.linesSaved', lines) : t('counting.startHint'),
    };
  }

  return (
    <Footer summary={summary()}>
      <Button {...next} leadsOn disabled={done === 0 && !mayBeEmpty} />
    </Footer>
  );
}
