import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorLog } from '../errorLog';
import { reportUncaughtErrors } from './uncaughtErrors';

/** One instance for the JavaScript runtime, which outlives the services on Android. */
export const errorLog = createErrorLog(AsyncStorage);

reportUncaughtErrors(errorLog.reportError);
