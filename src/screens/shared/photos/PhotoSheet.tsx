import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {v4 as newId} from 'uuid';
import {Button, ButtonRow, Notice, Sheet, showProblem, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import type {PhotoCameraHandle} from '../../../device/Device';
import {usePermission} from '../../../hooks/usePermission';
import {useWorkspace} from '../../../hooks/workspace';
import {makeStyles, radius} from '../../../theme';

type Props = {
  title: string;
  /** What the photo should show. */
  hint?: string;
  /** For a photo that can't be retaken later: it is shown first, over a button with this label. */
  confirmLabel?: string;
  onTaken(photoId: string): unknown;
  onClose(): void;
};

/** Takes a photo. It then waits on the phone and uploads by itself. */
export function PhotoSheet({title, hint, confirmLabel, onTaken, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PhotoCamera, photos: files} = useDevice();
  const {photos} = useWorkspace();
  const {status, allow} = usePermission('camera');
  const camera = useRef<PhotoCameraHandle>(null);
  const [unconfirmedId, setUnconfirmedId] = useState<string | null>(null);
  const failed = (): void => showProblem(t('photos.failed'));

  async function keep(photoId: string): Promise<void> {
    await photos.add(photoId);
    onClose();
    await onTaken(photoId);
  }

  async function take(): Promise<void> {
    if (!camera.current) return;
    const photoId = newId();
    await camera.current.take(photoId);
    if (confirmLabel) setUnconfirmedId(photoId);
    else await keep(photoId);
  }

  function dropUnconfirmed(): void {
    if (unconfirmedId) void files.remove(unconfirmedId);
    setUnconfirmedId(null);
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
      onClose={() => {
        dropUnconfirmed();
        onClose();
      }}
      footer={
        unconfirmedId && confirmLabel ? (
          <ButtonRow>
            <Button variant="soft" label={t('photos.retake')} onPress={dropUnconfirmed} />
            <Button label={confirmLabel} onPress={() => keep(unconfirmedId).catch(failed)} />
          </ButtonRow>
        ) : (
          <Button icon="camera" label={t('photos.take')} onPress={() => take().catch(failed)} />
        )
      }>
      {!!hint && <Text tone="quiet">{hint}</Text>}
      {unconfirmedId ? (
        <Image
          source={{uri: files.uriOf(unconfirmedId)}}
          alt={t('photos.photo')}
          resizeMode="contain"
          style={styles.camera}
        />
      ) : (
        <View style={styles.camera}>{status === 'granted' && <PhotoCamera ref={camera} />}</View>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({colors}) => ({
  camera: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.camera,
  },
}));
