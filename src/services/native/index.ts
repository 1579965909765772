import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getLocales} from 'react-native-localize';

import type {Services} from '../types';
import {startCrashReporter} from './crashReporter';
import {DatePicker} from './DatePicker';
import {createFile} from './files/createFile';
import {pickFile} from './files/pickFile';
import {Gradient} from './Gradient';

export function createNativeServices(): Services {
  return {
    crashReporter: startCrashReporter(),
    database: createAsyncStorage('rallywheel'),
    files: {create: createFile, pick: pickFile},
    billing: null,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    language: getLocales()[0].languageTag,
    Gradient,
    DatePicker,
  };
}
