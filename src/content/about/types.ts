export interface Licence {
  name: string;
  /** An SPDX identifier. */
  type: string;
  /** Null for a package that ships no licence file. */
  text: string | null;
}
