import {printedForm, type Scan} from '@draybook/domain';
import {useTranslation} from 'react-i18next';

/** Says why a scan led to no product. */
export function useMissText(): (scan: Scan) => string {
  const {t} = useTranslation();
  return scan =>
    scan.kind === 'unreadable'
      ? t(`scanning.errors.${scan.error}`)
      : t('scanning.noProductHas', {code: printedForm(scan.key)});
}
