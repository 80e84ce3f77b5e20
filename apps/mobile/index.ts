// Hermes lacks `Intl.PluralRules` and `crypto.getRandomValues`, so their polyfills load first.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/platform/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
