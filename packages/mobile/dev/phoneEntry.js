// Entry of debug builds on a phone: the native adapters, with the test accounts for sign-in.
import 'react-native-get-random-values';
import { registerApp } from '../src/adapters/native/registerApp';
import { DevApp } from './DevApp';

registerApp(DevApp);
