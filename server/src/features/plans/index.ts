import { confirmPlan, makePrimary, removeFromPlan } from './change-plan';
import { requestLens } from './request-lens';
import { takeFromShelf } from './take-from-shelf';

export const planHandlers = { confirmPlan, makePrimary, removeFromPlan, requestLens, takeFromShelf };
