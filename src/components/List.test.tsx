import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {ScrollView} from 'react-native';
import {List} from './List';
import {Text} from './Text';

// FlashList's set-up for Jest makes the window 900 high, and each row 100.
const WINDOW = {width: 400, height: 900};

const names = Array.from({length: 5_000}, (_, index) => `Lager ${index}`);
const renderName = jest.fn(name => <Text>{name}</Text>);
const listOf = (data, ref) => (
  <List ref={ref} data={data} keyExtractor={String} renderItem={renderName} />
);
const {scrollTo} = ScrollView.prototype;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function showNames() {
  const list = createRef();
  render(listOf(names, list));
  act(() => jest.runOnlyPendingTimers());
  return list.current;
}

/** Does what a phone does when the list asks it to scroll, until the list asks no more. */
function followScrolls() {
  let y = 0;
  while (scrollTo.mock.lastCall) {
    [{y}] = scrollTo.mock.lastCall;
    scrollTo.mockClear();
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {contentOffset: {x: 0, y}, layoutMeasurement: WINDOW},
    });
    act(() => jest.runOnlyPendingTimers());
  }
  return y;
}

test('a narrower list does not render the rows that stay', () => {
  render(listOf(names.slice(0, 3)));
  renderName.mockClear();

  screen.rerender(listOf(names.slice(1, 3)));

  expect(screen.queryByText('Lager 0')).toBeNull();
  expect(renderName).not.toHaveBeenCalled();
});

test('a row in sight is not scrolled to', () => {
  const list = showNames();

  act(() => list.scrollToIndex(3));

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a far row ends up in the middle, though its place was only an estimate', () => {
  const list = showNames();

  act(() => list.scrollToIndex(4_000));

  expect(followScrolls()).toBe(399_600);
  expect(screen.getByText('Lager 4000')).toBeOnTheScreen();
});

test('a drag ends the search for a far row', () => {
  const list = showNames();

  act(() => list.scrollToIndex(4_000));
  const [{y: estimate}] = scrollTo.mock.lastCall;
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'scrollBeginDrag');

  expect(followScrolls()).toBe(estimate);
  expect(estimate).not.toBe(399_600);
});
