import type {Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow} from '../../components';
import {useCall} from '../../hooks/useCall';

export function ContactRow({customer: {name, contact, phone}}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  return (
    <ListRow
      icon="account"
      tone="quiet"
      title={phone || t('customers.noPhone')}
      detail={contact}
      trailing={
        !!phone && (
          <IconButton
            variant="soft"
            icon="phone"
            label={t('customers.callStore', {name})}
            onPress={() => call(phone)}
          />
        )
      }
    />
  );
}
