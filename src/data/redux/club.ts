import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';

import {EMPTY_CLUB} from 'data/schemas/club';
import type {Purchase} from 'features/extras/billing';
import type {CourtThemeName} from 'theme/courtThemes';
import type {Lineup} from 'volleyball/lineup/plan';
import {lineupWithin} from 'volleyball/lineup/within';
import {rosterOf, type Player, type Team} from 'volleyball/team';

import {dataReplaced} from './dataReplaced';
import {upserted} from './upsert';

export const clubSlice = createSlice({
  name: 'club',
  initialState: EMPTY_CLUB,
  reducers: {
    teamSaved(club, {payload}: PayloadAction<Team>) {
      club.teams = upserted(club.teams, payload);
    },
    teamDeleted(club, {payload: id}: PayloadAction<string>) {
      club.teams = club.teams.filter(team => team.id !== id);
      club.players = club.players.filter(({teamId}) => teamId !== id);
      club.lineups = club.lineups.filter(({teamId}) => teamId !== id);
    },
    playerSaved(club, {payload}: PayloadAction<Player>) {
      club.players = upserted(club.players, payload);
    },
    playerDeleted(club, {payload: id}: PayloadAction<string>) {
      const {players, lineups} = current(club);
      const teamId = players.find(player => player.id === id)?.teamId;
      const remaining = players.filter(player => player.id !== id);
      club.players = remaining;
      club.lineups = lineups.map(lineup =>
        lineup.teamId === teamId
          ? lineupWithin(lineup, rosterOf(remaining))
          : lineup,
      );
    },
    lineupSaved(club, {payload}: PayloadAction<Lineup>) {
      club.lineups = upserted(club.lineups, payload);
    },
    lineupDeleted(club, {payload: id}: PayloadAction<string>) {
      club.lineups = club.lineups.filter(lineup => lineup.id !== id);
    },
    purchaseChecked(club, {payload}: PayloadAction<Purchase>) {
      club.purchases = club.purchases
        .filter(({productId}) => productId !== payload.productId)
        .concat(payload);
    },
    courtThemeChosen(club, {payload}: PayloadAction<CourtThemeName>) {
      club.courtTheme = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(dataReplaced, (_club, {payload}) => payload.club);
  },
});

export const {
  teamSaved,
  teamDeleted,
  playerSaved,
  playerDeleted,
  lineupSaved,
  lineupDeleted,
  purchaseChecked,
  courtThemeChosen,
} = clubSlice.actions;
