import {Dimensions} from 'react-native';

/**
 * A phone's text size setting, which Chromium follows only while it emulates a phone. Text with
 * `adjustsFontSizeToFit` is cut short here, where a phone would shrink it.
 */
export function setFontScale(fontScale: number): void {
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
}
