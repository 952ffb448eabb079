import type { Flags } from '../models/Flags';

export interface FlagStore {
  read(): Promise<Flags>;
  /** Stores what `transform` returns for the current flags. Updates run one at a time. */
  update(transform: (flags: Flags) => Flags): Promise<void>;
}
