import type {Scan} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Sheet} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {radius} from '../../../theme';
import {ScanBanner} from './ScanBanner';
import {ScanPanel} from './ScanPanel';

type Props = {
  title: string;
  /** Uses the scan and returns nothing, or returns why it is of no use. */
  onScan(scan: Scan): string | undefined;
  onClose(): void;
};

/** Asks for one scan, and closes once it has a useful one. */
export function ScanSheet({title, onScan, onClose}: Props): ReactElement {
  const {buzz} = useDevice();
  const [miss, setMiss] = useState<string>();

  function take(scan: Scan): void {
    const reason = onScan(scan);
    buzz(reason ? 'unknown' : 'counted');
    if (reason) setMiss(reason);
    else onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rounded}>
        <ScanPanel isInSheet onScan={take}>
          {!!miss && <ScanBanner tone="bad" text={miss} />}
        </ScanPanel>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({rounded: {borderRadius: radius.card, overflow: 'hidden'}});
