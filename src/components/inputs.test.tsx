import {zodResolver} from '@hookform/resolvers/zod';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import {z} from 'zod';
import {Button, MoneyField, NumberField, Stepper, TextField, useField} from '.';
import {createFormat} from '../i18n/format';
import {FormatContext} from '../i18n/FormatContext';

const save = jest.fn();
beforeEach(jest.clearAllMocks);

/** One field, which starts at 6, and a button that saves it. */
function showField(Control, {props = {}, settings = {}} = {}) {
  const dollars = {currencySymbol: '$', decimals: 2};
  const format = createFormat({language: 'en', timeZone: 'UTC', ...dollars, ...settings});
  function Form() {
    const [value, setValue] = useState(6);
    return (
      <FormatContext value={format}>
        <Control label="Lager" value={value} onChange={setValue} {...props} />
        <Button label="Save" onPress={() => save(value)} />
      </FormatContext>
    );
  }
  render(<Form />);
}

const field = () => screen.getByLabelText('Lager');
const tap = name => fireEvent.press(screen.getByRole('button', {name}));

/** Types over the selected text, one key at a time. */
function typeKeys(keys) {
  fireEvent(field(), 'focus');
  fireEvent.changeText(field(), keys.slice(0, 1));
  for (const key of keys.slice(1)) fireEvent.changeText(field(), field().props.value + key);
}

function NameForm() {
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
  ['1,250.00', 'en', 2, 125_000],
  ['1,250.00', 'es', 2, 125_000],
  ['1.250,00', 'es', 2, 125_000],
  ['0.085', 'en', 3, 85],
  ['1290', 'en', 0, 1290],
])('%s, typed in %s with %i decimals, is saved as %i', (keys, language, decimals, cents) => {
  showField(MoneyField, {settings: {language, decimals}});

  typeKeys(keys);
  tap('Save');

  expect(save).toHaveBeenCalledWith(cents);
});

test('a half-typed price is written out only when the field is left', () => {
  showField(MoneyField);

  typeKeys('12,');
  expect(field()).toHaveDisplayValue('12,');

  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('12.00');
});

test.each([
  ['1.005', 'Enter an amount, such as 1250.00.', MoneyField],
  ['-5', 'Enter an amount, such as 1250.00.', MoneyField],
  ['2,5', 'Enter a whole number, in digits only.', NumberField],
  ['2.5', 'Enter a whole number, in digits only.', Stepper],
  ['-3', 'Enter a whole number, in digits only.', Stepper],
  ['0', 'Enter 1 or more.', Stepper],
  ['', 'Enter 1 or more.', Stepper],
  ['99', 'Enter 20 or less.', Stepper],
])('"%s" stays as typed, says "%s" and isn’t saved', (keys, error, Control) => {
  showField(Control, {props: {min: 1, max: 20}});

  typeKeys(keys);
  tap('Save');
  fireEvent(field(), 'blur');

  expect(field().props.value).toBe(keys);
  expect(screen.getByRole('alert')).toHaveTextContent(error);
  expect(save).not.toHaveBeenCalled();
});

test('a number that starts below the minimum can be typed to its end', () => {
  showField(Stepper, {props: {min: 5}});

  typeKeys('12');
  tap('Save');

  expect(save).toHaveBeenCalledWith(12);
});

test('a step clears a typo for good', () => {
  showField(Stepper);
  typeKeys('2.5');

  tap('More: Lager');
  tap('Less: Lager');
  tap('Save');

  expect(save).toHaveBeenCalledWith(2);
});

test('a schema’s code is worded beside its field', async () => {
  render(<NameForm />);

  tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});

test('a screen reader says a field’s error', async () => {
  render(<NameForm />);

  tap('Save');
  await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in.');
});
