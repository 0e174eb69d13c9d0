import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, NumberField, Sheet, useField} from '../../components';
import {selectReceivingSettings} from '../../features/purchasing';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useAppSelector} from '../../hooks/workspace';

function ShelfLifeSheet({
  shelfLifeDays,
  onClose,
}: {
  shelfLifeDays: number;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useCommandForm('receivingSettings', {shelfLifeDays}, onClose);
  return (
    <Sheet
      title={t('purchasing.shelfLife')}
      onClose={onClose}
      footer={<Button label={t('kit.save')} onPress={form.save} />}>
      <NumberField
        label={t('purchasing.shelfLifeDays')}
        hint={t('purchasing.shelfLifeHint')}
        {...useField(form.control, 'shelfLifeDays')}
      />
    </Sheet>
  );
}

/** The company's setting of how much life arriving goods should have left. */
export function ShelfLifeRow(): ReactElement {
  const {t} = useTranslation();
  const {shelfLifeDays} = useAppSelector(selectReceivingSettings);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-alert"
        title={t('purchasing.shelfLife')}
        detail={t('purchasing.shelfLifeIs', {count: shelfLifeDays})}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <ShelfLifeSheet shelfLifeDays={shelfLifeDays} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
