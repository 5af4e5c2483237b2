declare module 'magvar' {
  /** Returns the current magnetic declination in degrees, positive to the east. */
  export function magvar(latitude: number, longitude: number): number;
}
