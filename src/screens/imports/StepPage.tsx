import type {ImportKind} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Page, type Action} from '../../components';
import {useIsOnline} from '../../hooks/workspace';
import {ScreenHeader} from '../shared/ScreenHeader';

const steps = ['file', 'columns', 'review'] as const;

type Props = {
  kind: ImportKind;
  step: (typeof steps)[number];
  action: Action;
  /** Why the user can't go on yet. */
  obstacle?: string | null;
  scroll?: boolean;
  children: ReactNode;
};

/** One step of the import. Each needs the server to go on. */
export function StepPage({kind, step, action, obstacle, scroll, children}: Props): ReactElement {
  const {t} = useTranslation();
  const reason = useIsOnline() ? obstacle : t('imports.needsConnection');
  const place = {step: steps.indexOf(step) + 1, name: t(`imports.steps.${step}`)};
  return (
    <Page
      scroll={scroll}
      header={
        <ScreenHeader title={t(`imports.${kind}.title`)} subtitle={t('imports.step', place)} />
      }
      footer={
        <Footer reason={reason}>
          <Button {...action} disabled={!!reason} />
        </Footer>
      }>
      {children}
    </Page>
  );
}
