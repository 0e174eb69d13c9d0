import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, type Action} from '../../../components';
import {linesCounted, unitsCounted, withEverything, type Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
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
  const detail =
    done > 0
      ? t('counting.linesSaved', {done, count: Math.max(done, expected.length)})
      : t('counting.startHint');
  return (
    <Footer summary={{title: t('counting.counted', {count: units}), detail}}>
      <Button {...next} leadsOn disabled={done === 0 && !mayBeEmpty} />
    </Footer>
  );
}
