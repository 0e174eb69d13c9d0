import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFormat} from '../i18n/format';
import {FormatContext} from '../i18n/FormatContext';
import {Chips} from './Chips';

const format = createFormat({language: 'en', timeZone: 'UTC', currencySymbol: '$', decimals: 2});
const routes = Array.from({length: 40}, (_, index) => ({
  value: `${index}`,
  label: `Route ${index}`,
}));

test('a long row draws its last chips once it is scrolled towards them', () => {
  render(
    <FormatContext value={format}>
      <Chips options={routes} value="0" onChange={() => {}} />
    </FormatContext>,
  );
  expect(screen.queryByText('Route 39')).toBeNull();

  fireEvent.scroll(screen.getByText('Route 0'), {
    nativeEvent: {
      contentOffset: {x: 1_700},
      layoutMeasurement: {width: 400},
      contentSize: {width: 2_400},
    },
  });

  expect(screen.getByText('Route 39')).toBeOnTheScreen();
});
