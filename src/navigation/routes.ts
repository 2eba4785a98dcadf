import type {DrawerScreenProps} from '@react-navigation/drawer';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type {ScenarioType} from '../rules/records';

export type SectionRoutes = {
  WishList: undefined;
  Sandbox: undefined;
  Scenarios: undefined;
  Report: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Main: NavigatorScreenParams<SectionRoutes> | undefined;
  ItemForm: {itemId?: string} | undefined;
  ItemDetail: {itemId: string};
  Revisit: {itemId: string};
  Regret: {itemId: string};
  /** With `categoryId`, that category's editor opens. */
  Budgets: {section?: 'budgets' | 'goals'; categoryId?: string} | undefined;
  Profile: undefined;
  Substitutes: undefined;
  Backup: undefined;
  ScenarioForm: {type: ScenarioType; runId?: string};
  ScenarioResult: {runId: string};
  Paywall: {scenario?: ScenarioType; runId?: string} | undefined;
  Legal: {page: 'privacy' | 'terms'};
};

export type StackNavigation = StackNavigationProp<StackRoutes>;
export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;
export type SectionProps<Name extends keyof SectionRoutes> =
  CompositeScreenProps<
    DrawerScreenProps<SectionRoutes, Name>,
    StackScreenProps<StackRoutes>
  >;
