import {z} from 'zod';

import {rosterPlayerSchema} from 'data/schemas/club';
import {nameInput} from 'data/schemas/inputs';
import {t} from 'i18n';
import {
  MAX_SHIRT_NUMBER,
  POSITIONS,
  type Player,
  type Position,
} from 'volleyball/team';

export interface TypedPlayer {
  name: string;
  number: string;
  position: Position | null;
  active: boolean;
}

export type ParsedPlayer = Omit<Player, 'id' | 'teamId'>;

export function typedPlayer(player: Player | undefined): TypedPlayer {
  return {
    name: player?.name ?? '',
    number: player ? String(player.number) : '',
    position: player?.position ?? null,
    active: player?.active ?? true,
  };
}

function shirtProblem(
  number: number,
  teammates: readonly Player[],
): string | undefined {
  if (!rosterPlayerSchema.shape.number.safeParse(number).success) {
    return t('team.player.numberInvalid', {max: MAX_SHIRT_NUMBER});
  }
  const wearer = teammates.find(mate => mate.number === number);
  return wearer && t('team.player.numberTaken', {number, name: wearer.name});
}

export function playerInput(
  teammates: readonly Player[],
): z.ZodType<ParsedPlayer, TypedPlayer> {
  return z.object({
    name: nameInput,
    number: z
      .string()
      // Turns the full-width digits of East Asian keyboards into plain ones.
      .normalize('NFKC')
      .trim()
      .transform(text => (/^\d+$/.test(text) ? Number(text) : NaN))
      .superRefine((number, context) => {
        const message = shirtProblem(number, teammates);
        if (message) {
          context.addIssue({code: 'custom', message});
        }
      }),
    position: z
      .enum(POSITIONS)
      .nullable()
      .pipe(z.enum(POSITIONS, t('team.player.positionMissing'))),
    active: z.boolean(),
  });
}
