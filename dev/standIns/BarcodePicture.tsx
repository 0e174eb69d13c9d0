import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** The widths of an EAN-13's bars and of the gaps between them, in turn. */
const stripes = [...'11132111123212214112311123111111111413121213311222212122111'].map(Number);

/** What the stand-in camera sees: a barcode in the dark. */
export function BarcodePicture({isLit}: {isLit: boolean}): ReactElement {
  return (
    <View style={[styles.picture, isLit && styles.lit]}>
      <View style={styles.barcode}>
        {stripes.map((width, index) => (
          <View key={index} style={[{flex: width}, index % 2 === 0 && styles.bar]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // The app's frame sits above the middle, to leave room for the last scan.
    paddingBottom: 42,
    backgroundColor: '#111827',
  },
  lit: {backgroundColor: '#374151'},
  barcode: {flexDirection: 'row', width: '46%', height: 64},
  bar: {backgroundColor: '#F1F5F9'},
});
