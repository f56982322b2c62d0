import '@expo/metro-runtime';
import { App } from '@quadside/app/src/App';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { browserServices } from './browserServices';

// In the pop-up of a browser session, this passes the return link to the opener, which closes it.
const isReturnPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';

if (!isReturnPopup) registerRootComponent(() => createElement(App, { services: browserServices }));
