import {useTranslation} from 'react-i18next';
import {kit} from '../i18n/en/kit';

/** Words a schema's code, such as `required`. A message that is already worded passes through. */
export function useErrorText(error: string): string {
  const {t} = useTranslation();
  return isErrorCode(error) ? t(`kit.errors.${error}`) : error;
}

function isErrorCode(error: string): error is keyof typeof kit.errors {
  return Object.hasOwn(kit.errors, error);
}
