import {parse} from 'papaparse';

import {matchCsv} from 'features/extras/matchCsv';
import {replay} from 'volleyball/match/replay';

import {players} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {play, tag} from '../../support/play';

function csvWithServer(name: string) {
  let record = startMatch({
    players: players.map(player =>
      player.number === 3 ? {...player, name} : player,
    ),
  });
  record = play(tag(record, '3 serveError'), 't');
  record = play(
    tag(record, '7 pass2', '7 attack', '7 attack', '3 set', '7 kill'),
    'u',
  );
  return matchCsv(replay(record));
}

test('the file holds the player table, then the rotation table', () => {
  const [playerTable, rotationTable] = csvWithServer('Mia')
    .split('\r\n\r\n')
    .map(table => table.split('\r\n'));
  expect(playerTable[0]).toMatch(/^\uFEFF"Shirt number","Player".*"Assists"$/);
  expect(playerTable).toEqual(
    expect.arrayContaining([
      '3,"Mia","Setter",0,0,0,,1,0,1,-100,0,0,,0,0,1,1',
      '7,"Ana","Outside hitter",3,1,0,33.33,0,0,0,,1,0,2,0,0,0,0',
    ]),
  );
  expect(rotationTable.slice(1, 3)).toEqual([
    '1,1,1,1,1,100,1,0,0',
    '2,0,0,0,0,,0,0,',
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+44', "'+44"],
  ['-Mia', "'-Mia"],
  ['@Mia', "'@Mia"],
  ['=1\n+1', "'=1\n+1"],
  ['Zoë "Z", 小林', 'Zoë "Z", 小林'],
])('the name %j stays text', (name, cell) => {
  const rows = parse<string[]>(csvWithServer(name)).data;
  expect(rows.find(([number]) => number === '3')![1]).toBe(cell);
});
