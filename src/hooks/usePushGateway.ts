import type { PushGateway } from '../services/push/PushGateway';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [PushGatewayContext, usePushGateway] = createRequiredContext<PushGateway>('PushGatewayContext');
