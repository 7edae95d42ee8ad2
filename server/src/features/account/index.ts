import { getMe } from './get-me';
import { setAutoRestock } from './set-auto-restock';
import { updateMe } from './update-me';

export const accountHandlers = { getMe, updateMe, setAutoRestock };
