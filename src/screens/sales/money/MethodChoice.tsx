import {paymentMethods, type PaymentMethod} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components';

type Props = {value: PaymentMethod; onChange(method: PaymentMethod): void};

export function MethodChoice(field: Props): ReactElement {
  const {t} = useTranslation();
  const options = paymentMethods.map(value => ({value, label: t(`money.methods.${value}`)}));
  return <Segmented label={t('money.method')} options={options} {...field} />;
}
