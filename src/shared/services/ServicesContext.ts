import { createRequiredContext } from '../utils/requiredContext';
import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
