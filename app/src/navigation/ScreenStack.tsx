import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenMap } from './types';

const Stack = createNativeStackNavigator();

/** A native stack of `screens`. The first one is the initial screen. */
export function ScreenStack({ screens }: { screens: ScreenMap }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        // ScreenMap has already checked each component against the params of its name.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
