import {startMatch} from '../../dev/demo/matches';
import {expect, test} from './support/fixtures';

test('check 1: first launch is empty, and leads to a roster @tablet', async ({
  coach,
}) => {
  await coach.open();
  await expect(coach.control('Create your first team')).toBeVisible();
  await expect(coach.text('Recent matches')).toHaveCount(0);

  await coach.tap('Create your first team', 'Save');
  await expect(coach.text('Enter a name.')).toBeVisible();
  await coach.field('Team name').fill('x'.repeat(41));
  await expect(coach.text('Use 40 characters or fewer.')).toBeVisible();
  await coach.field('Team name').fill(' Harbour ');
  await coach.tap('Save', 'Add player');

  await coach.field('Name').fill('Mia');
  await coach.field('Shirt number').fill('3');
  await coach.tap('Setter', 'Save and add another');
  await expect(coach.text('3 Mia added.')).toBeVisible();
  await expect(coach.field('Name')).toBeFocused();
  await coach.field('Name').fill('Ivy');
  await coach.field('Shirt number').fill('0');
  await coach.tap('Libero', 'Save');

  await expect(coach.control(/^0 Ivy/)).toBeVisible();
  await coach.page.reload();
  await expect(coach.control(/Harbour.*2 players/)).toBeVisible();
});

test('check 2: a shirt number is unique within a team @tablet', async ({
  coach,
}) => {
  await coach.open({});
  await coach.tap(/^Harbour/, 'Add player');
  await coach.field('Name').fill('Second seven');
  await coach.field('Shirt number').fill('7');
  await coach.tap('Opposite', 'Save');
  await expect(coach.text('Number 7 is already taken by Ana.')).toBeVisible();
  await expect(coach.field('Name')).toHaveValue('Second seven');

  await coach.field('Shirt number').fill('1e1');
  await expect(coach.text('Enter a shirt number from 0 to 99.')).toBeVisible();
  await coach.tap('Back', 'Keep editing', 'Back', 'Discard changes');
  await coach.page.reload();
  await expect(coach.control(/Harbour.*14 players/)).toBeVisible();
});

test('deleting a player and then the team keeps its match', async ({coach}) => {
  await coach.open({matches: [startMatch()]});
  await coach.tap(/^Harbour/, /^3 Mia/, 'Delete player', 'Delete');
  await expect(coach.control(/^4 Lea/)).toBeVisible();
  await expect(coach.control(/^3 Mia/)).toHaveCount(0);

  await coach.tap('Delete team', 'Delete');
  await expect(coach.control('Create your first team')).toBeVisible();
  await expect(coach.text('Harbour v Northside')).toBeVisible();
});

test('a second tab waits until the first is closed', async ({
  coach,
  context,
}) => {
  await coach.open();
  await expect(coach.control('Create your first team')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await coach.page.close();
  await expect(second.getByText('Create your first team')).toBeVisible();
});
