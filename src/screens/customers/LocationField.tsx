import type {FormFields} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Field, ListRow, RowGroup, useField} from '../../components';
import {NoLocationNotice} from './NoLocationNotice';
import {useLocate} from './useLocate';

export function LocationField({control}: {control: Control<FormFields['customer']>}): ReactElement {
  const {t} = useTranslation();
  const locate = useLocate();
  const lat = useField(control, 'lat');
  const lng = useField(control, 'lng');
  const [hasFailed, setFailed] = useState(false);
  const isKnown = lat.value !== null;

  async function capture(): Promise<void> {
    setFailed(false);
    const position = await locate();
    if (!position) return setFailed(true);
    lat.onChange(position.lat);
    lng.onChange(position.lng);
  }

  return (
    <Field label={t('customers.location')}>
      <RowGroup>
        <ListRow
          title={t(isKnown ? 'customers.captured' : 'customers.unknown')}
          detail={isKnown ? null : t('customers.captureHint')}
          trailing={
            <Button
              compact
              variant="soft"
              icon="crosshairs-gps"
              label={t(isKnown ? 'customers.recapture' : 'customers.capture')}
              onPress={capture}
            />
          }
        />
      </RowGroup>
      {hasFailed && <NoLocationNotice />}
    </Field>
  );
}
