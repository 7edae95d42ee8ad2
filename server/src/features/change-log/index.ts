import { listChanges } from './list-changes';

export const changeLogHandlers = { listChanges };
