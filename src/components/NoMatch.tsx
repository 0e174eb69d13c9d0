import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

/** What a list shows when the search leaves nothing. */
export function NoMatch(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState icon="magnify" tone="quiet" title={t('kit.noMatch')} text={t('kit.noMatchText')} />
  );
}
