import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Page, type Action, type MenuAction} from '../../../components';
import {type Count} from '../../../features/count';
import type {Draft} from '../../../hooks/useDraft';
import {useIsOnline} from '../../../hooks/workspace';
import {ScreenHeader} from '../ScreenHeader';
import {CountFooter} from './CountFooter';
import {CountingView} from './CountingView';
import type {Dock, ExpectedLine, Unlisted} from './ExpectedLine';
import {StartOverSheet} from './StartOverSheet';
import {useFill} from './useFill';

type Props<Value> = {
  title: string;
  subtitle: string;
  draft: Draft<Value>;
  expected: readonly ExpectedLine[];
  unlisted: Unlisted;
  fillLabel?: string;
  mayBeEmpty?: boolean;
  next: Action;
  menuAction?: MenuAction;
  dock?: Dock;
  /** Stands above the scanner. */
  notice?: ReactNode;
  renderSheet?(line: ExpectedLine, close: () => void): ReactElement;
};

/** A whole counting screen: its header and menu, a `CountingView` and a `CountFooter`. */
export function CountingPage<Value extends Count>(props: Props<Value>): ReactElement {
  const {title, subtitle, unlisted, menuAction, dock, notice, renderSheet, ...footer} = props;
  const {draft, expected, fillLabel} = footer;
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const fill = useFill(draft, expected);
  const [isStartingOver, setStartingOver] = useState(false);

  const header = (
    <ScreenHeader
      title={title}
      subtitle={isOnline ? subtitle : t('counting.offline')}
      status={isOnline ? undefined : 'warning'}
      menu={[
        fillLabel !== undefined && {
          icon: 'check-all',
          label: fillLabel,
          onPress: fill.start,
        },
        menuAction ?? false,
        {
          icon: 'restart',
          danger: true,
          label: t('counting.startOver'),
          onPress: () => setStartingOver(true),
        },
      ]}
    />
  );
  return (
    <Page scroll={false} header={header} footer={<CountFooter {...footer} />}>
      {notice}
      <CountingView
        draft={draft}
        expected={expected}
        unlisted={unlisted}
        dock={dock}
        renderSheet={renderSheet}
      />
      {fill.sheet}
      {isStartingOver && <StartOverSheet draft={draft} onClose={() => setStartingOver(false)} />}
    </Page>
  );
}
