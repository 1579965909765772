import type {Services} from 'services/types';

import {openDatabase} from './database';
import {chosenBilling} from './settings';
import {DatePicker} from './stand-ins/DatePicker';
import {files} from './stand-ins/files';
import {Gradient} from './stand-ins/Gradient';
import {keepAwake} from './stand-ins/keepAwake';

export async function createBrowserServices(): Promise<Services> {
  return {
    database: await openDatabase(),
    files,
    crashReporter: {report: (code, error) => console.warn(code, error)},
    billing: chosenBilling(),
    keepAwake,
    language: navigator.language,
    Gradient,
    DatePicker,
  };
}
