// Production entry. Hermes has no crypto.getRandomValues, so the polyfill loads first.
import 'react-native-get-random-values';
import { App } from './App';
import { registerApp } from './src/adapters/native/registerApp';

registerApp(App);
