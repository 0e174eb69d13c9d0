import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Page, type FooterSummary} from '../../components';
import type {Saving} from '../../hooks/useCommandForm';
import {AskBeforeLeaving} from './AskBeforeLeaving';
import {ScreenHeader} from './ScreenHeader';

type Props = {
  title: string;
  subtitle?: string;
  form: Saving;
  saveLabel?: string;
  summary?: FooterSummary;
  /** Turn it off around a `LineEditor`. */
  scroll?: boolean;
  children: ReactNode;
};

export function FormPage({
  title,
  subtitle,
  form,
  saveLabel,
  summary,
  scroll,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Page
        scroll={scroll}
        header={<ScreenHeader title={title} subtitle={subtitle} />}
        footer={
          <Footer summary={summary}>
            <Button label={saveLabel ?? t('kit.save')} onPress={form.save} />
          </Footer>
        }>
        {children}
      </Page>
      <AskBeforeLeaving when={form.isDirty} isSaved={form.isSaved} />
    </>
  );
}
