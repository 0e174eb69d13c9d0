import {fireEvent, render, screen} from '@testing-library/react-native';
import '../../../i18n';
import {CodeBoxes} from './CodeBoxes';

const onChange = jest.fn();
beforeEach(() => void render(<CodeBoxes disabled={false} onChange={onChange} />));

const boxes = () => screen.getAllByLabelText('Digit of the code');
const shown = () => boxes().map(box => box.props.value || '_');

/** As a phone does it: the text goes after the box's own, as far as `maxLength` allows. */
function enter(text, index) {
  const {value, maxLength} = boxes()[index].props;
  fireEvent.changeText(boxes()[index], (value + text).slice(0, maxLength));
}

function backspace(index) {
  const hadDigit = !!boxes()[index].props.value;
  fireEvent(boxes()[index], 'keyPress', {nativeEvent: {key: 'Backspace'}});
  if (hadDigit) fireEvent.changeText(boxes()[index], '');
}

test.each([0, 1, 2, 3])('Backspace in box %i takes back the last digit, and only that', index => {
  enter('4', 0);
  enter('7', 1);

  backspace(index);

  expect(shown().join(' ')).toBe('4 _ _ _ _ _');
  expect(onChange).toHaveBeenLastCalledWith('4');
});

test.each([0, 1, 3])('a digit typed in box %i follows the last one', index => {
  enter('4', 0);

  enter('4', index);

  expect(shown().join(' ')).toBe('4 4 _ _ _ _');
  expect(onChange).toHaveBeenLastCalledWith('44');
});

test.each([0, 3])('a code pasted into box %i fills them all', index => {
  enter('4', 0);

  enter('123456', index);

  expect(shown().join(' ')).toBe('1 2 3 4 5 6');
  expect(onChange).toHaveBeenLastCalledWith('123456');
});

test('a letter is left out', () => {
  enter('x', 0);

  expect(shown().join(' ')).toBe('_ _ _ _ _ _');
});
