import type {Scan} from '@draybook/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, IconButton, Row, Text, type IconName} from '../../../components';
import {useOpenSheets} from '../../../components/openSheets';
import {useDevice} from '../../../context/DeviceContext';
import {useSettings} from '../../../context/SettingsProvider';
import {usePermission} from '../../../hooks/usePermission';
import {makeStyles, radius, size, space} from '../../../theme';
import {CodeEntry} from './CodeEntry';
import {useIsInView} from './useIsInView';
import {useScanReader} from './useScanReader';

type Props = {
  onScan(scan: Scan): void;
  isInSheet?: boolean;
  /** A button of the screen's own, beside the camera. */
  action?: {icon: IconName; label: string; onPress(): void};
  /** A `ScanBanner`. Without one, the panel says what to do. */
  children?: ReactNode;
};

/** The one scanner: the camera with its torch or, by choice or without a camera, typing. */
export function ScanPanel({onScan, isInSheet = false, action, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Scanner} = useDevice();
  const camera = usePermission('camera');
  const {scanWith, change} = useSettings();
  const isCovered = useOpenSheets() > (isInSheet ? 1 : 0);
  const isActive = useIsInView() && !isCovered;
  const [hasFailed, setFailed] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  const isDenied = camera.status === 'denied' || camera.status === 'blocked';
  const mode = hasFailed ? 'cameraFailed' : scanWith;
  const state = isDenied ? 'cameraDenied' : mode;
  const {onFrame, onTyped} = useScanReader(onScan, isActive && state === 'camera');
  const ownButton = action && <IconButton variant="veil" {...action} />;

  function turnToCamera(): Promise<void> {
    setFailed(false);
    if (isDenied) void camera.allow();
    return change({scanWith: 'camera'});
  }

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
          {ownButton}
          <Column grow>
            <CodeEntry wantsFocus={isActive && scanWith === 'keyboard'} onEnter={onTyped} />
          </Column>
          <IconButton
            variant="veil"
            icon="camera"
            label={t(isDenied ? 'scanning.allowCamera' : 'scanning.useCamera')}
            onPress={turnToCamera}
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
            isActive={isActive}
            isTorchOn={isTorchOn}
            onCodes={onFrame}
            onError={() => setFailed(true)}
          />
        </View>
      )}
      <Row style={!action && styles.centred}>
        {ownButton}
        <View style={[styles.frame, isInSheet && styles.tallFrame]} />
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
            onPress={() => change({scanWith: 'keyboard'})}
          />
        </Column>
      </Row>
      {message}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  panel: {gap: space.gap, padding: space.gap, overflow: 'hidden', backgroundColor: colors.camera},
  centred: {paddingLeft: size.touch + space.gap},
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
