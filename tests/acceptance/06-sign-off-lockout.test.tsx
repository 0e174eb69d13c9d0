import {screen} from '@testing-library/react-native';
import {atTheDoor, enterCode} from '../support/signOff';

test('after 5 wrong codes, entry is disabled and only resend and the photo are offered', async () => {
  const {trade, phone} = await atTheDoor();
  await phone.tap('Send code');
  await phone.sees('Ask for the 6-digit code');
  const wrongCode = (await trade.code()) === '000000' ? '111111' : '000000';

  for (const answer of [
    /4 tries left/,
    /3 tries/,
    /2 tries/,
    /1 try left/,
    'Too many wrong codes',
  ]) {
    await enterCode(phone, wrongCode);
    await phone.sees(answer);
  }

  for (const box of screen.getAllByLabelText('Digit of the code')) expect(box).toBeDisabled();
  expect(screen.queryByText('Ask for the 6-digit code')).toBeNull();
  expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
    'Back',
    expect.stringMatching(/^Send again/),
    'Sign off by photo',
  ]);
});
