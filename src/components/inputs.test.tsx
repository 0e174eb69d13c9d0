import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {zodResolver} from '@hookform/resolvers/zod';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {z} from 'zod';
import {createFormat} from '../i18n/format';
import {FormatContext} from '../i18n/FormatContext';
import {Button, MoneyField, Stepper, Text, TextField, useField} from '.';

const format = createFormat({language: 'en', currency: 'USD', timeZone: 'UTC'});

function Price(): ReactElement {
  const [cents, setCents] = useState<number | null>(100);
  return (
    <FormatContext value={format}>
      <MoneyField label="Price" value={cents} onChange={setCents} />
      <Text>{`${cents} cents`}</Text>
    </FormatContext>
  );
}

function Cases(): ReactElement {
  const [cases, setCases] = useState(6);
  return <Stepper label="Cases" min={5} max={20} value={cases} onChange={setCases} />;
}

function NameForm(): ReactElement {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({name: z.string().min(1, 'required')})),
    defaultValues: {name: ''},
  });
  return (
    <>
      <TextField label="Name" {...useField(control, 'name')} />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </>
  );
}

test.each([
  ['12,5', 1250],
  ['19.99', 1999],
  [',05', 5],
  ['', null],
])('the price "%s" is %s cents', (typed, cents) => {
  render(<Price />);

  fireEvent.changeText(screen.getByLabelText('Price'), typed);

  expect(screen.getByText(`${cents} cents`)).toBeOnTheScreen();
});

test('a half-typed price isn’t rewritten', () => {
  render(<Price />);

  fireEvent.changeText(screen.getByLabelText('Price'), '12,');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12,');
});

test('a price takes no third decimal', () => {
  render(<Price />);

  fireEvent.changeText(screen.getByLabelText('Price'), '1.005');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.00');
});

test('a stepper holds a typed number to its maximum', () => {
  render(<Cases />);

  fireEvent.changeText(screen.getByLabelText('Cases'), '99');

  expect(screen.getByLabelText('Cases')).toHaveDisplayValue('20');
  expect(screen.getByRole('button', {name: 'More: Cases'})).toBeDisabled();
});

test('a stepper waits for the typing to end before it applies its minimum', () => {
  render(<Cases />);
  const input = screen.getByLabelText('Cases');

  fireEvent.changeText(input, '1');
  expect(input).toHaveDisplayValue('1');

  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('5');
});

test('a schema’s code is worded beside its field', async () => {
  render(<NameForm />);

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});
