import { createRequiredContext } from '../utils/requiredContext';
import type { Announcer } from './announcer';

export const [AnnouncerContext, useAnnouncer] =
  createRequiredContext<Announcer>('AnnouncerContext');
