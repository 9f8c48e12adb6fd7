// The browser preview's entry: the app with a stand-in for each device adapter.
import './liveReload';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { applyLanguage } from '../src/i18n';
import { enableMapSheetScrolling } from './browser/mapSheetScrolling';
import { createBrowserDependencies } from './browserDependencies';
import { DevApp } from './DevApp';

const apiUrl = document.querySelector('meta[name="api-url"]').content;

// The screenshot run changes the language without leaving the current screen.
window.applyLanguage = applyLanguage;

enableMapSheetScrolling();

AppRegistry.registerComponent(appName, () => DevApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { dependencies: createBrowserDependencies(apiUrl) },
});
