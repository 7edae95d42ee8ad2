import { decideReturn } from './decide-return';
import { countReturnsToDecide, getClientReturn, listClientReturns } from './read-client-returns';

export const returnDecisionHandlers = { countReturnsToDecide, decideReturn, getClientReturn, listClientReturns };
