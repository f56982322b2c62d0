import { App } from '@quadside/app/src/App';
import { phoneServices } from '@quadside/app/src/services/phone/phoneServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNotifeeNotifier } from './notifeeNotifier';

const services = { ...phoneServices, notifier: createNotifeeNotifier() };

registerRootComponent(() => createElement(App, { services }));
