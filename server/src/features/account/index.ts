import { getMe } from './get-me';
import { updateMe } from './update-me';

export const accountHandlers = { getMe, updateMe };
