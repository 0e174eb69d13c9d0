import {useState, type ReactElement, type ReactNode} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import '../i18n';
import {ChoiceSheet, ConfirmSheet, MenuSheet, ReasonSheet, showProblem, Toasts} from '.';

function Phone({children}: {children: ReactNode}): ReactElement {
  return (
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      {children}
      <Toasts />
    </SafeAreaInsetsContext>
  );
}

function OrderMenu(): ReactElement {
  const [open, setOpen] = useState<'menu' | 'confirm' | null>('menu');
  const close = (): void => setOpen(null);
  return (
    <>
      {open === 'menu' && (
        <MenuSheet
          actions={[{icon: 'close', label: 'Close short', onPress: () => setOpen('confirm')}]}
          onClose={close}
        />
      )}
      {open === 'confirm' && (
        <ConfirmSheet
          title="Close it?"
          text="No more will come."
          confirmLabel="Yes"
          onConfirm={close}
          onClose={close}
        />
      )}
    </>
  );
}

function askForReason(): {onConfirm: jest.Mock; onClose: jest.Mock} {
  const handlers = {onConfirm: jest.fn(), onClose: jest.fn()};
  render(<ReasonSheet title="Why?" confirmLabel="Reverse" {...handlers} />, {wrapper: Phone});
  return handlers;
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('a menu action can open another sheet', async () => {
  render(<OrderMenu />, {wrapper: Phone});

  fireEvent.press(screen.getByRole('button', {name: 'Close short'}));

  expect(await screen.findByText('No more will come.')).toBeOnTheScreen();
});

test('a blank reason is refused', () => {
  const {onConfirm} = askForReason();

  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  fireEvent.press(screen.getByRole('button', {name: 'Reverse'}));

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a typed reason isn’t dropped without a question', () => {
  const {onClose} = askForReason();

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong order');
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a message outlives the sheet that it was shown over', () => {
  askForReason();

  act(() => showProblem('That didn’t save.'));
  screen.rerender(<></>);

  expect(screen.getByText('That didn’t save.')).toBeOnTheScreen();
});

test('a choice is found by words in any order, without their accents', () => {
  const options = [
    {id: 'a', title: 'Cervecería del Puerto'},
    {id: 'b', title: 'Puerto Spirits'},
  ];
  render(
    <ChoiceSheet title="Supplier" options={options} onPick={jest.fn()} onClose={jest.fn()} />,
    {wrapper: Phone},
  );

  fireEvent.changeText(screen.getByLabelText('Search'), 'puerto cerveceria');

  expect(screen.getByText('Cervecería del Puerto')).toBeOnTheScreen();
  expect(screen.queryByText('Puerto Spirits')).not.toBeOnTheScreen();
});
