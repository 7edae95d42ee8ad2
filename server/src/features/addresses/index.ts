import { addAddress } from './add-address';
import { deleteAddress } from './delete-address';
import { editAddress } from './edit-address';
import { listAddresses } from './list-addresses';

export const addressHandlers = { listAddresses, addAddress, editAddress, deleteAddress };
export { readAddresses } from './address-book';
