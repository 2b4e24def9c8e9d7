import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/context/theme';

import DrawerLayout from './drawer/layout';
import type { StackRoutes } from './routes';
import AboutScreen from './screens/about';
import LicencesScreen from './screens/licences';
import TripSummaryScreen from './screens/trip-summary';
import WorldPickerScreen from './screens/world-picker';

const Stack = createNativeStackNavigator<StackRoutes>();

function RootStack() {
  const { colors, dark, direction } = useTheme();
  const reducedMotion = useReducedMotion();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.page, card: colors.sheet } };

  return (
    <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}>
        <Stack.Screen name="drawer" component={DrawerLayout} />
        <Stack.Screen name="worlds" component={WorldPickerScreen} />
        <Stack.Screen name="summary" component={TripSummaryScreen} />
        <Stack.Screen name="about" component={AboutScreen} />
        <Stack.Screen name="licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default RootStack;
