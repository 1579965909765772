import fs from 'node:fs';
import path from 'node:path';

import {setChances} from 'volleyball/tactics/forecast';

import {readReference} from '../support/reference';

const file = path.resolve(process.env.REFERENCE ?? '', 'forecast-cases.json');
const whereThereAreCases = fs.existsSync(file) ? test : test.skip;

whereThereAreCases('the forecast agrees with every case to 1e-6', () => {
  const cases = readReference(file);
  expect(cases.length).toBeGreaterThan(0);
  for (const {rotation, serving, target, score, setWin, ...rates} of cases) {
    const [us, them] = score;
    const chance = setChances(rates, target, {us, them})[serving][rotation - 1];
    expect(Math.abs(chance - setWin)).toBeLessThanOrEqual(1e-6);
  }
});
