import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';

// Made before the first screen, so that a tap on a reminder is heard from a cold start.
const services = createNativeServices();

AppRegistry.registerComponent(name, () => () => createElement(App, {services}));
