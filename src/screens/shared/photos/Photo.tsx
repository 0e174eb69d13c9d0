import {skipToken} from '@reduxjs/toolkit/query';
import {fromByteArray} from 'base64-js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {Notice, Skeleton} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useAppSelector} from '../../../hooks/workspace';
import {onlineApi} from '../../../services/onlineApi';
import {makeStyles, radius} from '../../../theme';

const {usePhotoQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    photo: build.query<string, string>({
      query: id => ({url: `/photos/${id}`, responseType: 'arraybuffer'}),
      transformResponse: (jpeg: ArrayBuffer) =>
        `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`,
    }),
  }),
});

/** A record's photo, from this phone if it was taken here and otherwise from the server. */
export function Photo({id, label}: {id: string; label: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {photos} = useDevice();
  const isOwn = useAppSelector(state => id in state.photos);
  const {currentData, isError, refetch} = usePhotoQuery(isOwn ? skipToken : id);
  const uri = isOwn ? photos.uriOf(id) : currentData;

  if (uri) return <Image source={{uri}} alt={label} resizeMode="contain" style={styles.photo} />;
  if (!isError) return <Skeleton rows={1} />;
  return (
    <Notice
      tone="quiet"
      icon="image-off-outline"
      title={t('photos.missing')}
      detail={t('photos.missingText')}
      onPress={refetch}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.camera,
  },
}));
