import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import {SCENARIO_TYPES} from '../rules/records';
import {LINK_PREFIX} from '../services/links';
import type {SectionRoutes, StackRoutes} from './routes';

const section = (screen: keyof SectionRoutes) =>
  StackActions.popTo('Main', {screen});
const page = <Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
) => CommonActions.navigate(name, params);

/** Where an afterwant:// link leads. An unknown link leads nowhere. */
export function actionForLink(link: string): NavigationAction | undefined {
  if (!link.startsWith(LINK_PREFIX)) {
    return undefined;
  }
  const [route, id = ''] = link.slice(LINK_PREFIX.length).split(/[/?#]/);
  switch (route) {
    case 'wishes':
      return section('WishList');
    case 'sandbox':
      return section('Sandbox');
    case 'report':
      return section('Report');
    case 'settings':
      return section('Settings');
    case 'scenarios': {
      const type = SCENARIO_TYPES.find(known => known === id);
      return type ? page('ScenarioForm', {type}) : section('Scenarios');
    }
    case 'budgets':
      return page('Budgets');
    case 'add':
      return page('ItemForm');
    case 'item':
      return page('ItemDetail', {itemId: id});
    case 'revisit':
      return page('Revisit', {itemId: id});
    case 'regret':
      return page('Regret', {itemId: id});
    default:
      return undefined;
  }
}
