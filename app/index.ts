import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/services/phone/phoneServices';

registerRootComponent(() => createElement(App, { services: phoneServices }));
