import { takeFromShelf } from './take-from-shelf';

export const planHandlers = { takeFromShelf };
export { addToPlan } from './add-to-plan';
