import {CommonActions, StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {v4 as newId} from 'uuid';
import type {ListName, ScreenParams} from '../params';
import type {ListOpening, ListStart} from '../params/lists';

export type Go = {
  /** Opens a screen above this one. */
  to<Name extends keyof ScreenParams>(name: Name, params: ScreenParams[Name]): void;
  /** Opens a screen in place of the last one or more, as when a form gives way to its result. */
  instead<Name extends keyof ScreenParams>(
    name: Name,
    params: ScreenParams[Name],
    screens?: number,
  ): void;
  /** Closes whatever is open and shows a list, without the filter or search that it was left with. */
  toList(name: ListName, start?: ListStart): void;
  back(): void;
};

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
      instead: (name, params, screens = 1) =>
        navigation.dispatch(stack => {
          const routes = [...stack.routes.slice(0, -screens), {name, params}];
          return CommonActions.reset({...stack, routes, index: routes.length - 1});
        }),
      toList(screen, start): void {
        const params: ListOpening = {id: newId(), start};
        navigation.dispatch(StackActions.popTo('Main', {screen: 'Tabs', params: {screen, params}}));
      },
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
