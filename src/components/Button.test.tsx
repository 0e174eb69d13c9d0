import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

test('two taps in one frame run the action once', async () => {
  const post = jest.fn(() => new Promise(() => {}));
  render(<Button label="Post" onPress={post} />);
  const button = screen.getByRole('button', {name: 'Post'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(post).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
});

test('a button takes taps again once its action has settled', async () => {
  const post = jest.fn(async () => {});
  render(<Button label="Post" onPress={post} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(post).toHaveBeenCalledTimes(2);
});
