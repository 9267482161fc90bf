import { findProfile } from '../../database/profileRepository';
import type { Profile } from '../../domain/profile/types';
import type { ServiceContext } from '../context';

export function loadProfile(context: ServiceContext): Promise<Profile | null> {
  return context.database.read(findProfile);
}
