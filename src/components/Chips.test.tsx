import {fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {createFormat} from '../i18n/format';
import {FormatContext} from '../i18n/FormatContext';
import {Chips} from './Chips';

const format = createFormat({language: 'en', timeZone: 'UTC', currencySymbol: '$', decimals: 2});
const routes = Array.from({length: 40}, (_, index) => ({
  value: `${index}`,
  label: `Route ${index}`,
}));

function routeChips(chosen: string): ReactElement {
  return (
    <FormatContext value={format}>
      <Chips options={routes} value={chosen} onChange={() => {}} />
    </FormatContext>
  );
}

test('a long row draws its last chips once it is scrolled towards them', () => {
  render(routeChips('0'));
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

test('the row scrolls back when the choice falls back to its first chip', () => {
  render(routeChips('20'));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  screen.rerender(routeChips('0'));

  expect(scrollTo).toHaveBeenCalledWith({x: 0, animated: false});
});
