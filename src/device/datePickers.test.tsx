import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {on} from '../../tests/native/fakes/platforms';
import {dateDialog} from '../../tests/native/fakes/smallModules';
import '../i18n';
import {DateDialog} from './DateDialog';
import {DateSheet} from './DateSheet';

const props = {day: '2027-01-07', language: 'en', onPick: jest.fn(), onCancel: jest.fn()};
const lateOnTheNinth = new Date('2027-01-09T23:30').getTime();

on('android', () => {
  test('the dialog gives the day that was tapped', async () => {
    dateDialog.open.mockResolvedValue({action: 'dateSetAction', timestamp: lateOnTheNinth});

    await renderAsync(<DateDialog {...props} />);

    expect(props.onPick).toHaveBeenCalledWith('2027-01-09');
  });

  test('a dismissed dialog cancels', async () => {
    dateDialog.open.mockResolvedValue({action: 'dismissedAction'});

    await renderAsync(<DateDialog {...props} />);

    expect(props.onCancel).toHaveBeenCalled();
  });
});

on('ios', () => {
  test('the calendar gives its day only on Done', async () => {
    await renderAsync(
      <SafeAreaInsetsContext value={{top: 0, left: 0, right: 0, bottom: 0}}>
        <DateSheet {...props} />
      </SafeAreaInsetsContext>,
    );

    const calendar = screen.UNSAFE_getByProps({displayIOS: 'inline'});
    fireEvent(calendar, 'change', {nativeEvent: {timestamp: lateOnTheNinth}});
    expect(props.onPick).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(props.onPick).toHaveBeenCalledWith('2027-01-09');
  });
});
