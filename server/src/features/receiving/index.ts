import type { Answer, Given } from '../../http/handler';
import type { ClientScope } from '../../scope';
import { getShipment, listShipments } from '../shipping';
import { receiveShipment, receiveUnit } from './receive';
import { listReceivingDifferences, reviewReceivingDifference } from './review-differences';

export const receivingHandlers = {
  getIncomingShipment: getShipment,
  listIncomingShipments: (scope: ClientScope, page: Given<'listIncomingShipments'>): Answer<'listIncomingShipments'> =>
    listShipments(scope, { ...page, view: 'in_transit' }),
  listReceivingDifferences,
  receiveShipment,
  receiveUnit,
  reviewReceivingDifference,
};
