import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {NavigationContainer, type NavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement, Ref} from 'react';
import {useRole} from '../hooks/workspace';
import type {ListOpening} from '../params/lists';
import {navigationThemes, useTheme} from '../theme';
import {CrashGuard} from './CrashGuard';
import {DrawerMenu} from './DrawerMenu';
import {listsFor} from './listsFor';
import {OpenedList} from './OpenedList';
import {screens} from './routes';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

/** Every list is a tab, so that the bar stays in sight. The bar shows only five of them. */
function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({children}) => <CrashGuard>{children}</CrashGuard>}
      // A frozen screen can't render, so it couldn't turn its camera off.
      screenOptions={({route}) => ({headerShown: false, freezeOnBlur: route.name !== 'Scan'})}>
      {listsFor(useRole()).map(({name, component}) => (
        <Tab.Screen key={name} name={name}>
          {({route}) => (
            <OpenedList list={component} opening={route.params as ListOpening | undefined} />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function Main(): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={{headerShown: false, drawerType: 'front', drawerStyle: {width: 304}}}>
      <Drawer.Screen name="Tabs" component={Tabs} />
    </Drawer.Navigator>
  );
}

type Props = {ref?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>};

export function Navigator({ref}: Props): ReactElement {
  const {isDark} = useTheme();
  const role = useRole();
  return (
    <NavigationContainer ref={ref} theme={navigationThemes[isDark ? 'dark' : 'light']}>
      <Stack.Navigator
        screenLayout={({children}) => <CrashGuard>{children}</CrashGuard>}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Main" component={Main} />
        {/* A change of role closes the screens that the old one had open. */}
        <Stack.Group navigationKey={role}>
          {(Object.entries(screens) as [string, ComponentType][]).map(([name, Screen]) => (
            <Stack.Screen key={name} name={name}>
              {({route}) => <Screen key={JSON.stringify(route.params)} {...route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
