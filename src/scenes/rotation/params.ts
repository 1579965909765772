export interface RotationParams {
  teamId: string;
}
