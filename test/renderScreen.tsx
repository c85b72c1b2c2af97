import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";

import { startTestPhone } from "./testPhone";
import { ConfirmProvider } from "../components/feedback/ConfirmProvider";
import { AppProviders } from "../navigation/AppProviders";

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/**
 * Renders a screen or a project tab with React Native's iOS components, signed in and offline.
 * `params` become both the route's parameters and the component's props.
 */
export async function renderScreen(Screen, { params = {}, ...phoneOptions } = {}) {
  const phone = await startTestPhone(phoneOptions);
  const initialState = { index: 1, routes: [{ name: "Previous" }, { name: "Tested", params }] };
  await renderAsync(
    <AppProviders runtime={phone.runtime}>
      <ConfirmProvider>
        <NavigationContainer initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Tested">
              {({ route }) => <Screen route={route} {...params} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    </AppProviders>,
  );
  return phone;
}
