import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as newId} from 'uuid';
import {Button, Notice, Sheet, showProblem} from '../../../components';
import type {PhotoCameraHandle} from '../../../device/Device';
import {useDevice} from '../../../device/DeviceContext';
import {useWorkspace} from '../../../features/hooks';
import {makeStyles, radius} from '../../../theme';
import {usePermission} from '../usePermission';

type Props = {title: string; onTaken(photoId: string): unknown; onClose(): void};

/** Takes a photo. It then waits on the phone and uploads by itself. */
export function PhotoSheet({title, onTaken, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PhotoCamera} = useDevice();
  const {photos} = useWorkspace();
  const {status, allow} = usePermission('camera');
  const camera = useRef<PhotoCameraHandle>(null);

  async function take(): Promise<void> {
    if (!camera.current) return;
    const photoId = newId();
    try {
      await camera.current.take(photoId);
      await photos.add(photoId);
    } catch {
      return showProblem(t('photos.failed'));
    }
    onClose();
    await onTaken(photoId);
  }

  if (status === 'denied' || status === 'blocked') {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('scanning.allowCamera')} onPress={allow} />}>
        <Notice
          tone="warning"
          icon="camera-off"
          title={t('photos.denied')}
          detail={t('photos.deniedText')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button icon="camera" label={t('photos.take')} onPress={take} />}>
      <View style={styles.camera}>{status === 'granted' && <PhotoCamera ref={camera} />}</View>
    </Sheet>
  );
}

const useStyles = makeStyles(({colors}) => ({
  camera: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.camera,
  },
}));
