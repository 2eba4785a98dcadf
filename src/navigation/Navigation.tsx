import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {BackupContainer} from '../containers/BackupContainer';
import {BudgetsContainer} from '../containers/BudgetsContainer';
import {DecisionsProvider} from '../containers/DecisionsProvider';
import {ItemDetailContainer} from '../containers/ItemDetailContainer';
import {ItemFormContainer} from '../containers/ItemFormContainer';
import {LegalContainer} from '../containers/LegalContainer';
import {OnboardingContainer} from '../containers/OnboardingContainer';
import {PaywallContainer} from '../containers/PaywallContainer';
import {ProfileContainer} from '../containers/ProfileContainer';
import {RegretContainer} from '../containers/RegretContainer';
import {RevisitContainer} from '../containers/RevisitContainer';
import {ScenarioFormContainer} from '../containers/ScenarioFormContainer';
import {ScenarioResultContainer} from '../containers/ScenarioResultContainer';
import {SubstitutesContainer} from '../containers/SubstitutesContainer';
import {useServices} from '../hooks/useServices';
import {useAppSelector} from '../hooks/useStore';
import {layout, useTheme} from '../styles';
import {actionForLink} from './links';
import type {StackRoutes} from './routes';
import {Sections} from './Sections';

const Stack = createStackNavigator<StackRoutes>();

// With an id, a link to another record opens a new screen instead of reusing one that holds typed text.
const byItem = ({params}: {params?: {itemId?: string}}) =>
  params?.itemId ?? 'new';
const byScenario = ({params}: {params: StackRoutes['ScenarioForm']}) =>
  params.runId ?? params.type;

export function Navigation() {
  const {links, reminders} = useServices();
  const {scheme} = useTheme();
  const still = useReducedMotion();
  const onboarded = useAppSelector(state => state.settings.onboarded);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);

  // Both services hold a link until there is a listener for it.
  useEffect(() => {
    if (!ready || !onboarded) {
      return undefined;
    }
    const subscriptions = [links, reminders].map(({onOpen}) =>
      onOpen(link => {
        const action = actionForLink(link);
        if (action) {
          navigation.dispatch(action);
        }
      }),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, reminders, ready, onboarded, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={{enabled: false}}
      theme={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      <DecisionsProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: layout.fill,
            animation: still ? 'none' : undefined,
          }}>
          {onboarded ? (
            <>
              <Stack.Screen name="Main" component={Sections} />
              <Stack.Screen
                name="ItemForm"
                component={ItemFormContainer}
                getId={byItem}
              />
              <Stack.Screen
                name="ItemDetail"
                component={ItemDetailContainer}
                getId={byItem}
              />
              <Stack.Screen
                name="Revisit"
                component={RevisitContainer}
                getId={byItem}
              />
              <Stack.Screen
                name="Regret"
                component={RegretContainer}
                getId={byItem}
              />
              <Stack.Screen name="Budgets" component={BudgetsContainer} />
              <Stack.Screen name="Profile" component={ProfileContainer} />
              <Stack.Screen
                name="Substitutes"
                component={SubstitutesContainer}
              />
              <Stack.Screen
                name="ScenarioForm"
                component={ScenarioFormContainer}
                getId={byScenario}
              />
              <Stack.Screen
                name="ScenarioResult"
                component={ScenarioResultContainer}
              />
              <Stack.Screen name="Paywall" component={PaywallContainer} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingContainer} />
          )}
          <Stack.Group navigationKey={String(onboarded)}>
            <Stack.Screen name="Backup" component={BackupContainer} />
            <Stack.Screen name="Legal" component={LegalContainer} />
          </Stack.Group>
        </Stack.Navigator>
      </DecisionsProvider>
    </NavigationContainer>
  );
}
