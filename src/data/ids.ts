import {nanoid} from '@reduxjs/toolkit';

// Every tag repeats a player's id, so ids are as short as is safe on one device.
const ID_LENGTH = 9;

export function newId(): string {
  return nanoid(ID_LENGTH);
}
