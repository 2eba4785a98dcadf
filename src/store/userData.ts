import type {Month} from '../rules/calendar';
import {DEFAULT_CURRENCY} from '../rules/currencies';
import {defaultProfile, defaultSubstitutes} from '../rules/profile';
import type {
  Category,
  Entitlement,
  Expense,
  Goal,
  Item,
  Profile,
  SandboxSet,
  ScenarioRun,
  Settings,
  Substitute,
} from '../rules/records';

/** Items by filing month, so that a change touches one month however many years there are. */
export type ItemsByMonth = Record<Month, Item[]>;

/** What a backup carries and Delete all data clears. */
export interface UserData {
  profile: Profile;
  settings: Settings;
  items: ItemsByMonth;
  categories: Category[];
  expenses: Expense[];
  goals: Goal[];
  substitutes: Substitute[];
  sandboxes: SandboxSet[];
  scenarioRuns: ScenarioRun[];
}

/** Also stored, but tied to this phone or its store account. */
export interface DeviceData {
  entitlements: Entitlement[];
  device: {askedForNotifications: boolean};
}

export type StoredData = UserData & DeviceData;

export const freshUserData: UserData = {
  profile: defaultProfile(DEFAULT_CURRENCY),
  settings: {
    onboarded: false,
    language: 'system',
    appearance: 'system',
    notificationsOn: true,
    hideWidgetAmount: false,
  },
  items: {},
  categories: [],
  expenses: [],
  goals: [],
  substitutes: defaultSubstitutes(DEFAULT_CURRENCY),
  sandboxes: [],
  scenarioRuns: [],
};

export const freshData: StoredData = {
  ...freshUserData,
  entitlements: [],
  device: {askedForNotifications: false},
};
