import type {Scan} from '@draybook/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, IconButton, Row, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {usePermission} from '../../../hooks/usePermission';
import {makeStyles, radius, size, space} from '../../../theme';
import {CodeEntry} from './CodeEntry';
import {useIsInView} from './useIsInView';
import {useScanReader} from './useScanReader';

type Props = {
  onScan(scan: Scan): void;
  /** Stops the camera, as while a sheet covers it. */
  isPaused?: boolean;
  tall?: boolean;
  /** A `ScanBanner`. Without one, the panel says what to do. */
  children?: ReactNode;
};

/** The one scanner: the camera with its torch or, by choice or without a camera, typing. */
export function ScanPanel({onScan, isPaused = false, tall = false, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Scanner} = useDevice();
  const camera = usePermission('camera');
  const isInView = useIsInView();
  const {onFrame, onTyped} = useScanReader(onScan);
  const [mode, setMode] = useState<'camera' | 'keyboard' | 'cameraFailed'>('camera');
  const [isTorchOn, setTorchOn] = useState(false);
  const isDenied = camera.status === 'denied' || camera.status === 'blocked';
  const state = isDenied ? 'cameraDenied' : mode;

  const message = children || (
    <View style={styles.hint}>
      <Text variant="detail" tone="onFill" align="center">
        {t(`scanning.hints.${state}`)}
      </Text>
    </View>
  );

  if (state !== 'camera') {
    return (
      <View style={styles.panel}>
        <Row>
          <Column grow>
            <CodeEntry autoFocus={mode === 'keyboard'} onEnter={onTyped} />
          </Column>
          <IconButton
            variant="veil"
            icon="camera"
            label={t(isDenied ? 'scanning.allowCamera' : 'scanning.useCamera')}
            onPress={isDenied ? camera.allow : (): void => setMode('camera')}
          />
        </Row>
        {message}
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      {camera.status === 'granted' && (
        <View style={StyleSheet.absoluteFill}>
          <Scanner
            isActive={isInView && !isPaused}
            isTorchOn={isTorchOn}
            onCodes={onFrame}
            onError={() => setMode('cameraFailed')}
          />
        </View>
      )}
      <Row style={styles.sight}>
        <View style={[styles.frame, tall && styles.tallFrame]} />
        <Column gap={space.sm}>
          <IconButton
            variant="veil"
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanning.torchOff' : 'scanning.torchOn')}
            onPress={() => setTorchOn(!isTorchOn)}
          />
          <IconButton
            variant="veil"
            icon="keyboard-outline"
            label={t('scanning.useKeyboard')}
            onPress={() => setMode('keyboard')}
          />
        </Column>
      </Row>
      {message}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  panel: {gap: space.gap, padding: space.gap, overflow: 'hidden', backgroundColor: colors.camera},
  sight: {paddingLeft: size.touch + space.gap},
  frame: {
    flex: 1,
    height: 92,
    borderWidth: 2,
    borderRadius: radius.button,
    borderColor: colors.goodOnFill,
  },
  tallFrame: {height: 168},
  hint: {minHeight: size.touch, justifyContent: 'center'},
}));
