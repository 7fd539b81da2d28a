import { createRequiredContext } from '../utils/createRequiredContext';
import type { AppServices } from './AppServices';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
