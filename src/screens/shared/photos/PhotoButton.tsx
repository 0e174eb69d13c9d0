import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {PhotoSheet} from './PhotoSheet';

type Props = {title: string; value: string | null | undefined; onChange(photoId: string): void};

export function PhotoButton({title, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="soft"
        icon="camera"
        label={t(value ? 'photos.retake' : 'photos.photo')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PhotoSheet title={title} onTaken={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
