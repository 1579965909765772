import type {GradientColors} from './colors';

export const COURT_THEME_NAMES = ['night', 'maple', 'forest', 'plum'] as const;

export type CourtThemeName = (typeof COURT_THEME_NAMES)[number];

export const courtFloors: Record<CourtThemeName, GradientColors> = {
  night: ['#1C2A3E', '#101927'],
  maple: ['#5C3A17', '#3A230C'],
  forest: ['#14463A', '#0B2921'],
  plum: ['#472347', '#281329'],
};
