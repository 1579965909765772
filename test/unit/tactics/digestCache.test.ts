import {digestCache} from 'data/hooks/digestCache';
import {changeMatch} from 'data/redux/matches';
import {awardPoint} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';

import {startMatch} from '../../../dev/demo/matches';
import {seededDatabase} from '../../support/seed';
import {launch} from '../../support/store';

const countRallies = record => replay(record).rallies.length;

async function heldCache() {
  const store = await launch(await seededDatabase({matches: [startMatch()]}));
  const cache = digestCache(store, countRallies);
  const letGo = cache.hold();
  await cache.read(['match']);
  return {store, cache, letGo};
}

test('an edited match is read again, and its listeners hear once', async () => {
  const {store, cache} = await heldCache();
  const listener = jest.fn();
  cache.editListeners.add(listener);
  expect(cache.lacking(['match'])).toEqual([]);

  store.dispatch(changeMatch('match', record => awardPoint(record, 'us')));
  store.dispatch(changeMatch('match', record => awardPoint(record, 'us')));
  expect(listener).toHaveBeenCalledTimes(1);
  await cache.read(cache.lacking(['match']));
  expect(cache.byId.get('match')).toBe(2);
});

test('digests are shared, and go when the last screen lets go', async () => {
  const {store, cache, letGo} = await heldCache();
  const letGoToo = digestCache(store, countRallies).hold();
  letGo();
  expect(cache.lacking(['match'])).toEqual([]);
  letGoToo();
  expect(cache.lacking(['match'])).toEqual(['match']);
});
